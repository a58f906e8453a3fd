openapi: 3.0.3
info:
  title: Wonderpip API
  version: 1.0.0
  description: Identity comes from the bearer token alone. An invalid token is 401 on every route that reads one.
servers:
  - url: /
security: []
paths:
  /ask:
    post:
      operationId: askQuestion
      summary: Answer one question with one card
      description: >-
        Repeating a questionId returns the same card, or 410 card_deleted after its deletion.
        409 request_in_progress means that unfinished requests hold the remaining quota; retry it.
      security: [{}, { bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AskRequest' }
      responses:
        '200':
          description: A card, a rejection or the daily limit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AskResponse' }
        default: { $ref: '#/components/responses/Error' }
  /quota:
    get:
      operationId: getQuota
      summary: Read the daily quota
      security: [{}, { bearerAuth: [] }]
      parameters:
        - {
            name: installId,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/InstallId' },
          }
        - {
            name: localDate,
            in: query,
            schema: { $ref: '#/components/schemas/LocalDate' },
          }
      responses:
        '200':
          description: The quota for localDate
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quota' }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}:
    get:
      operationId: getMedia
      summary: Download a picture or an audio file
      description: An account's media needs the owner's token. Failed, rejected and deleted media is 404.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The bytes
          content:
            image/*:
              schema: { type: string, format: binary }
            audio/*:
              schema: { type: string, format: binary }
        '202':
          description: Generation is pending
          headers:
            Retry-After:
              description: Seconds until the next attempt
              schema: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-up:
    post:
      operationId: signUp
      summary: Create an account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '201': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Create a session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/Password' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the bearer token
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The token is revoked }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Email a reset code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '204':
          {
            description: The same response for registered and unregistered addresses,
          }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password and revoke every session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                code:
                  description: The 8 emailed digits. White space is ignored.
                  type: string
                  minLength: 1
                  maxLength: 32
                password: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '204': { description: The password is changed }
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      summary: Read the account and its tier
      security: [{ bearerAuth: [] }]
      responses:
        '200': { $ref: '#/components/responses/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Erase the account and all its data
      description: A wrong password is 403 invalid_credentials.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [password]
              properties:
                password: { $ref: '#/components/schemas/Password' }
      responses:
        '204': { description: The account is erased }
        default: { $ref: '#/components/responses/Error' }
  /cards:
    get:
      operationId: listCards
      summary: List non-deleted cards, newest first
      security: [{ bearerAuth: [] }]
      parameters:
        - name: ids
          in: query
          description: Comma-separated card ids
          explode: false
          allowReserved: true
          schema:
            type: array
            minItems: 1
            maxItems: 100
            items: { $ref: '#/components/schemas/Id' }
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 100, default: 100 },
          }
      responses:
        '200':
          description: One page of cards
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: uploadCard
      summary: Add one card to the account
      description: Idempotent. A deleted id is 410 card_deleted, and another account's id is 409 card_conflict.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardUpload' }
      responses:
        '200':
          description: The stored card
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncedCard' }
        default: { $ref: '#/components/responses/Error' }
  /cards/ids:
    get:
      operationId: listCardIds
      summary: List the ids of the account's cards and tombstones
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: Every id. cardIds is newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardIds' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}:
    delete:
      operationId: deleteCard
      summary: Erase a card and keep a tombstone
      description: Idempotent. An id that the account does not hold also gets a tombstone, so a deletion wins over a late upload.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The account does not hold the card }
        default: { $ref: '#/components/responses/Error' }
  /subscription:
    put:
      operationId: submitReceipt
      summary: Verify a store receipt and update the tier
      description: An expired receipt is 422 receipt_expired, unless the account holds that purchase, which then ends.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [receipt]
              properties:
                receipt: { type: string, minLength: 1, maxLength: 16000 }
      responses:
        '200': { $ref: '#/components/responses/Account' }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    post:
      operationId: reportCard
      summary: Report a wrong or unsuitable card to the operator
      description: A report is stored without an account, install or card id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Report' }
      responses:
        '204': { description: The report is stored }
        default: { $ref: '#/components/responses/Error' }
  /events:
    post:
      operationId: sendEvents
      summary: Record opt-in usage counts and crash reports
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventBatch' }
      responses:
        '204': { description: The batch is recorded }
        default: { $ref: '#/components/responses/Error' }
  /health:
    get:
      operationId: getHealth
      summary: Check the process and its database connection
      responses:
        '200':
          description: The server can answer requests
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
  parameters:
    Id:
      {
        name: id,
        in: path,
        required: true,
        schema: { $ref: '#/components/schemas/Id' },
      }
  responses:
    Error:
      description: A failure. A 429 has Retry-After.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Session:
      description: A session token and its account
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    Account:
      description: The account
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Account' }
  schemas:
    Id:
      description: A UUID
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    InstallId: { type: string, minLength: 1, maxLength: 64 }
    Age: { type: integer, minimum: 4, maximum: 12 }
    Language: { type: string, enum: [en, de, es] }
    LocalDate:
      description: Defaults to the UTC date and is clamped to one day either side of it.
      type: string
      format: date
    Timestamp: { type: string, format: date-time }
    Email:
      description: Case and surrounding white space are ignored.
      type: string
      maxLength: 254
    Password: { type: string, minLength: 1, maxLength: 128 }
    NewPassword: { type: string, minLength: 8, maxLength: 128 }
    AskRequest:
      type: object
      additionalProperties: false
      required: [question, age, language, installId]
      properties:
        question:
          description: 1 to 200 code points after NFC normalization and collapsing white space.
          type: string
        age: { $ref: '#/components/schemas/Age' }
        language: { $ref: '#/components/schemas/Language' }
        installId: { $ref: '#/components/schemas/InstallId' }
        userId:
          { description: Ignored., type: string, nullable: true, maxLength: 64 }
        questionId: { $ref: '#/components/schemas/Id' }
        localDate: { $ref: '#/components/schemas/LocalDate' }
    AskResponse:
      type: object
      required: [status, remaining]
      properties:
        status: { type: string, enum: [ok, rejected, limit] }
        card: { $ref: '#/components/schemas/Card' }
        reason: { type: string, enum: [unsafe, unclear, needs_support] }
        remaining:
          { description: Null is unlimited., type: integer, nullable: true }
    Quota:
      description: Null is unlimited.
      type: object
      required: [limit, remaining]
      properties:
        limit: { type: integer, nullable: true }
        remaining: { type: integer, nullable: true }
    CardTitle: { type: string, minLength: 1, maxLength: 120 }
    CardBody: { type: string, minLength: 1, maxLength: 3000 }
    Terms:
      type: array
      maxItems: 6
      items:
        type: object
        additionalProperties: false
        required: [term, definition]
        properties:
          term: { type: string, minLength: 1, maxLength: 60 }
          definition: { type: string, minLength: 1, maxLength: 240 }
    Quiz:
      type: array
      minItems: 3
      maxItems: 5
      items:
        type: object
        additionalProperties: false
        required: [prompt, options, correctIndex]
        properties:
          prompt: { type: string, minLength: 1, maxLength: 240 }
          options:
            type: array
            minItems: 3
            maxItems: 3
            uniqueItems: true
            items: { type: string, minLength: 1, maxLength: 120 }
          correctIndex: { type: integer, minimum: 0, maximum: 2 }
    Card:
      type: object
      required: [id, title, body, imageUrl, audioUrl, terms, quiz]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/CardTitle' }
        body: { $ref: '#/components/schemas/CardBody' }
        imageUrl:
          { description: An absolute media URL., type: string, nullable: true }
        audioUrl:
          { description: An absolute media URL., type: string, nullable: true }
        terms: { $ref: '#/components/schemas/Terms' }
        quiz: { $ref: '#/components/schemas/Quiz' }
    RedactedQuestionText:
      description: Redaction can make the text longer than the 200 code points that were typed.
      type: string
      minLength: 1
      maxLength: 1000
    SyncedQuestion:
      type: object
      additionalProperties: false
      required: [id, text, askedAt, ageAtAsk, language]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/RedactedQuestionText' }
        askedAt: { $ref: '#/components/schemas/Timestamp' }
        ageAtAsk: { $ref: '#/components/schemas/Age' }
        language: { $ref: '#/components/schemas/Language' }
    SyncedCard:
      allOf:
        - $ref: '#/components/schemas/Card'
        - type: object
          required: [createdAt, question]
          properties:
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            question: { $ref: '#/components/schemas/SyncedQuestion' }
    CardPage:
      type: object
      required: [cards, nextCursor]
      properties:
        cards:
          type: array
          items: { $ref: '#/components/schemas/SyncedCard' }
        nextCursor: { type: string, nullable: true }
    CardIds:
      type: object
      required: [cardIds, deletedCardIds]
      properties:
        cardIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
        deletedCardIds:
          type: array
          items: { $ref: '#/components/schemas/Id' }
    ImageBase64:
      {
        description: At most 3 MB decoded.,
        type: string,
        minLength: 1,
        maxLength: 4000000,
      }
    CardUpload:
      type: object
      additionalProperties: false
      required: [id, title, body, terms, quiz, createdAt, question]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/CardTitle' }
        body: { $ref: '#/components/schemas/CardBody' }
        terms: { $ref: '#/components/schemas/Terms' }
        quiz: { $ref: '#/components/schemas/Quiz' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        question: { $ref: '#/components/schemas/SyncedQuestion' }
        imageBase64: { $ref: '#/components/schemas/ImageBase64' }
        audioBase64:
          {
            description: MP3 or WAV of at most 12 MB decoded.,
            type: string,
            minLength: 1,
            maxLength: 16000000,
          }
    Report:
      type: object
      additionalProperties: false
      required: [reason, question, age, language, card]
      properties:
        reason: { type: string, enum: [wrong, unsuitable] }
        question: { $ref: '#/components/schemas/RedactedQuestionText' }
        age: { $ref: '#/components/schemas/Age' }
        language: { $ref: '#/components/schemas/Language' }
        card:
          type: object
          additionalProperties: false
          required: [title, body, terms, quiz]
          properties:
            title: { $ref: '#/components/schemas/CardTitle' }
            body: { $ref: '#/components/schemas/CardBody' }
            terms: { $ref: '#/components/schemas/Terms' }
            quiz: { $ref: '#/components/schemas/Quiz' }
            imageBase64: { $ref: '#/components/schemas/ImageBase64' }
    EventName:
      type: string
      enum:
        [
          app_opened,
          card_created,
          question_rejected,
          question_failed,
          limit_reached,
          card_opened,
          audio_played,
          coloring_opened,
          quiz_completed,
          flashcards_completed,
        ]
    CrashReport:
      description: Has no error message, because a message can quote a question or a name.
      type: object
      additionalProperties: false
      required: [errorName, stackFrames, platform, appVersion]
      properties:
        errorName: { type: string, pattern: '^[A-Za-z]{1,60}$' }
        stackFrames:
          type: array
          maxItems: 30
          items:
            description: functionName:line:column
            type: string
            pattern: '^[\w$.<>]{1,100}:\d{1,9}:\d{1,9}$'
        platform: { type: string, pattern: '^[a-z]{1,10}$' }
        appVersion: { type: string, pattern: '^\d{1,4}\.\d{1,4}\.\d{1,4}$' }
    EventBatch:
      type: object
      additionalProperties: false
      properties:
        events:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/EventName' }
        crashReports:
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/CrashReport' }
    Account:
      description: proExpiresAt and plan remain after a lapse. An operator's grant has no plan.
      type: object
      required: [userId, email, tier, proExpiresAt, plan]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        email: { $ref: '#/components/schemas/Email' }
        tier: { type: string, enum: [free, pro] }
        proExpiresAt: { type: string, format: date-time, nullable: true }
        plan: { type: string, enum: [monthly, yearly, null], nullable: true }
    Session:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/Account' }
    Error:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code:
              type: string
              enum:
                [
                  malformed_json,
                  invalid_request,
                  body_too_large,
                  question_empty,
                  question_too_long,
                  invalid_email,
                  invalid_media,
                  invalid_token,
                  invalid_credentials,
                  invalid_reset_code,
                  email_taken,
                  not_found,
                  card_deleted,
                  card_conflict,
                  request_in_progress,
                  rate_limited,
                  too_many_rejections,
                  too_many_guest_questions,
                  too_many_questions,
                  invalid_receipt,
                  receipt_expired,
                  receipt_in_use,
                  billing_unavailable,
                  generation_failed,
                  generation_timeout,
                  service_unavailable,
                  internal_error,
                ]
            message: { type: string }
