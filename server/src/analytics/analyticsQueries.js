export async function addEventCounts(database, date, eventNames) {
  // A fixed row order keeps concurrent batches from deadlocking.
  await database.query(
    `INSERT INTO event_counts (received_on, event_name, event_count)
     SELECT $1, event_name, count(*) FROM unnest($2::text[]) AS event_name
     GROUP BY event_name ORDER BY event_name
     ON CONFLICT (received_on, event_name) DO UPDATE
     SET event_count = event_counts.event_count + excluded.event_count`,
    [date, eventNames],
  );
}

export async function insertCrashReport(database, date, report) {
  await database.query(
    `INSERT INTO crash_reports (received_on, error_name, stack_frames, platform, app_version)
     VALUES ($1, $2, $3, $4, $5)`,
    [
      date,
      report.errorName,
      report.stackFrames,
      report.platform,
      report.appVersion,
    ],
  );
}

export async function listEventCounts(database, startDate) {
  const { rows } = await database.query(
    `SELECT to_char(received_on, 'YYYY-MM-DD') AS date, event_name AS "eventName", event_count AS "eventCount"
     FROM event_counts WHERE received_on >= $1
     ORDER BY received_on DESC, event_name`,
    [startDate],
  );
  return rows;
}

export async function listCrashGroups(database, startDate) {
  const { rows } = await database.query(
    `SELECT error_name AS "errorName", stack_frames AS "stackFrames", platform, app_version AS "appVersion",
       count(*) AS "crashCount", to_char(max(received_on), 'YYYY-MM-DD') AS "latestDate"
     FROM crash_reports WHERE received_on >= $1
     GROUP BY error_name, stack_frames, platform, app_version
     ORDER BY "crashCount" DESC`,
    [startDate],
  );
  return rows;
}
