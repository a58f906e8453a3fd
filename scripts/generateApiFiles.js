const fs = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { parseArgs } = require('node:util');
const {
  default: generateTypeAst,
  astToString,
  COMMENT_HEADER,
} = require('openapi-typescript');

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/api/generated');

async function generateFiles() {
  const typeAst = await generateTypeAst(
    pathToFileURL(path.join(SERVER_DIRECTORY, 'openapi.yaml')),
  );
  return [
    {
      outputPath: path.join(OUTPUT_DIRECTORY, 'schema.d.ts'),
      contents: COMMENT_HEADER + astToString(typeAst),
    },
    {
      outputPath: path.join(OUTPUT_DIRECTORY, 'catalog.json'),
      contents: fs.readFileSync(
        path.join(SERVER_DIRECTORY, 'src/catalog/catalog.json'),
        'utf8',
      ),
    },
  ];
}

function writeFile({ outputPath, contents }) {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  fs.writeFileSync(outputPath, contents);
}

function checkFile({ outputPath, contents }) {
  if (
    !fs.existsSync(outputPath) ||
    fs.readFileSync(outputPath, 'utf8') !== contents
  ) {
    console.error(`${outputPath} is stale. Run "npm run codegen".`);
    process.exitCode = 1;
  }
}

async function main() {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const files = await generateFiles();
  files.forEach(values.check ? checkFile : writeFile);
}

main();
