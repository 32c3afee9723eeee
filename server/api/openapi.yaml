openapi: 3.0.3
info:
  title: Sila app API
  version: 1.0.0
  description: >-
    The API of the subscriber app. `GET /v1/events` is a WebSocket: the client sends `{"token":
    "…"}` first, receives an `Event` without topics once it is authenticated, and then an
    `Event` for each change.
security:
  - session: []
paths:
  /v1/sign-ups:
    post:
      operationId: startSignUp
      summary: Email a sign-up code
      description: The response is the same whether or not the address is registered.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/Password' }
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                required: [signUpId, expiresInSeconds]
                properties:
                  signUpId: { type: string, format: uuid }
                  expiresInSeconds: { type: integer }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/sign-ups/{id}/verification':
    post:
      operationId: verifySignUp
      summary: Create the account and sign in
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, deviceName]
              properties:
                code: { $ref: '#/components/schemas/EmailCode' }
                deviceName: { $ref: '#/components/schemas/DeviceName' }
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/password-resets:
    post:
      operationId: startPasswordReset
      summary: Email a password reset code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema:
                type: object
                required: [passwordResetId, expiresInSeconds]
                properties:
                  passwordResetId: { type: string, format: uuid }
                  expiresInSeconds: { type: integer }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/password-resets/{id}/verification':
    post:
      operationId: verifyPasswordReset
      summary: 'Set the password, end all sessions and sign in'
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, password, deviceName]
              properties:
                code: { $ref: '#/components/schemas/EmailCode' }
                password: { $ref: '#/components/schemas/Password' }
                deviceName: { $ref: '#/components/schemas/DeviceName' }
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/sessions:
    post:
      operationId: signIn
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password, deviceName]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/Password' }
                deviceName: { $ref: '#/components/schemas/DeviceName' }
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listSessions
      summary: List signed-in devices
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/sessions/{id}':
    delete:
      operationId: deleteSession
      summary: End a session
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/session:
    delete:
      operationId: signOut
      summary: End the current session
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/session/push-token:
    put:
      operationId: setPushToken
      summary: Register the native push token of this device
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [platform, token]
              properties:
                platform: { $ref: '#/components/schemas/PushPlatform' }
                token: { type: string, minLength: 1, maxLength: 1024 }
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/me:
    get:
      operationId: getUser
      summary: Get the signed-in user
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateUser
      summary: 'Change the language, or the biometric flag of this device'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                language: { $ref: '#/components/schemas/Language' }
                biometricEnabled: { type: boolean }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/me/password:
    put:
      operationId: changePassword
      summary: Change the password and end all other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { $ref: '#/components/schemas/Password' }
                newPassword: { $ref: '#/components/schemas/Password' }
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/me/deletion:
    post:
      operationId: deleteUser
      summary: Delete the account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { $ref: '#/components/schemas/Password' }
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/me/shortcuts:
    put:
      operationId: setShortcuts
      summary: Replace the shortcut bar
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [shortcuts]
              properties:
                shortcuts:
                  type: array
                  maxItems: 6
                  items: { $ref: '#/components/schemas/Shortcut' }
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/home:
    get:
      operationId: getHome
      summary: Get everything that Home shows
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/link-requests:
    post:
      operationId: requestLink
      summary: Send or resend the SMS code for a number
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [msisdn]
              properties:
                msisdn: { $ref: '#/components/schemas/Msisdn' }
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkRequest' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/link-requests/{id}/verification':
    post:
      operationId: verifyLink
      summary: Link the line
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code]
              properties:
                code:
                  type: string
                  pattern: '^[0-9]{4}$'
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Line' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/lines/{id}':
    get:
      operationId: getLineDetail
      summary: 'Get the bundles, usage and services of a line'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LineDetail' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: renameLine
      summary: Rename a line
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [nickname]
              properties:
                nickname:
                  type: string
                  minLength: 0
                  maxLength: 400
                  description: At most 20 user-perceived characters. Empty restores the default name.
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Line' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unlinkLine
      summary: Remove a line from the account
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  '/v1/lines/{id}/invoices':
    get:
      operationId: listInvoices
      summary: 'List the invoices of a line, newest first'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/invoices/{id}':
    get:
      operationId: getInvoice
      summary: Get an invoice with its items and payments
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvoiceDetail' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/invoices/{id}/pdf':
    get:
      operationId: getInvoicePdf
      summary: Download the operator's PDF
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /v1/cards:
    get:
      operationId: listCards
      summary: 'List saved cards, the default first'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/SavedCard' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/cards/{id}':
    delete:
      operationId: deleteCard
      summary: Remove a saved card
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  '/v1/cards/{id}/default':
    put:
      operationId: setDefaultCard
      summary: Make a saved card the default
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/card-setups:
    post:
      operationId: startCardSetup
      summary: Start saving a card without a payment
      responses:
        '201':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardSetup' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/card-setups/{id}/completion':
    post:
      operationId: completeCardSetup
      summary: Record the result after the card page closes
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardSetup' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/quotes:
    post:
      operationId: createQuote
      summary: Validate and price a payment without making it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentIntent' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/transactions:
    post:
      operationId: createTransaction
      summary: Make a quoted payment
      description: >-
        A known key returns its transaction. The same key with another body gets 422. A refusal
        stores no key.
      parameters:
        - name: Idempotency-Key
          in: header
          required: true
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequest' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listTransactions
      summary: 'List history, newest first'
      parameters:
        - $ref: '#/components/parameters/TypeFilter'
        - $ref: '#/components/parameters/StatusFilter'
        - $ref: '#/components/parameters/LineFilter'
        - $ref: '#/components/parameters/FromDate'
        - $ref: '#/components/parameters/ToDate'
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionPage' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/transaction-summary:
    get:
      operationId: getTransactionSummary
      summary: Total the whole filter
      parameters:
        - $ref: '#/components/parameters/TypeFilter'
        - $ref: '#/components/parameters/StatusFilter'
        - $ref: '#/components/parameters/LineFilter'
        - $ref: '#/components/parameters/FromDate'
        - $ref: '#/components/parameters/ToDate'
        - $ref: '#/components/parameters/SearchText'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/statement:
    get:
      operationId: getStatement
      summary: 'Stream the filter as CSV, for at most 24 months'
      parameters:
        - $ref: '#/components/parameters/TypeFilter'
        - $ref: '#/components/parameters/StatusFilter'
        - $ref: '#/components/parameters/LineFilter'
        - $ref: '#/components/parameters/FromDate'
        - $ref: '#/components/parameters/ToDate'
        - $ref: '#/components/parameters/SearchText'
      responses:
        '200':
          description: Success
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/transactions/{id}':
    get:
      operationId: getTransaction
      summary: Get a transaction
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/transactions/{id}/cancellation':
    post:
      operationId: cancelTransaction
      summary: Cancel a card payment whose card page was closed
      description: A charge that already succeeded is settled instead.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/idempotency-keys/{id}':
    get:
      operationId: getTransactionByKey
      summary: Find the transaction of an idempotency key
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/voice-shortcuts:
    get:
      operationId: listVoiceShortcuts
      summary: List saved repeats
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/VoiceShortcut' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createVoiceShortcut
      summary: Save a repeatable transaction as a repeat
      description: Saving the same transaction again returns its repeat.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [transactionId, phrase]
              properties:
                transactionId: { type: string, format: uuid }
                phrase: { $ref: '#/components/schemas/Phrase' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoiceShortcut' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/voice-shortcuts/{id}':
    get:
      operationId: getVoiceShortcut
      summary: Get a saved repeat
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoiceShortcut' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateVoiceShortcut
      summary: Change the phrase of a saved repeat
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phrase]
              properties:
                phrase: { $ref: '#/components/schemas/Phrase' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoiceShortcut' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteVoiceShortcut
      summary: Delete a saved repeat
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/gifts:
    get:
      operationId: listGifts
      summary: "List the gifts of the user's lines, newest first"
      parameters:
        - name: direction
          in: query
          required: true
          schema: { $ref: '#/components/schemas/GiftDirection' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GiftPage' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/gifts/{id}/acceptance':
    post:
      operationId: acceptGift
      summary: Mark a delivered gift as received and tell the sender
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gift' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/notifications:
    get:
      operationId: listNotifications
      summary: 'List the inbox, newest first'
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/notifications/{id}/read':
    put:
      operationId: markNotificationRead
      summary: Mark a notification as read
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/me/notifications-read:
    put:
      operationId: markAllNotificationsRead
      summary: Mark the whole inbox as read
      responses:
        '204':
          description: Success
        default: { $ref: '#/components/responses/Problem' }
  /v1/me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      summary: Get the muted categories
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: setNotificationPreferences
      summary: Replace the muted categories
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferences' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/configuration:
    get:
      operationId: getConfiguration
      summary: Get the operator's settings for the app
      security: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Configuration' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/services:
    get:
      operationId: listServices
      summary: List services
      security: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Service' }
        '304':
          description: '`If-None-Match` names the current `ETag`'
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/offers:
    get:
      operationId: listOffers
      summary: List offers
      security: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Offer' }
        '304':
          description: '`If-None-Match` names the current `ETag`'
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/faqs:
    get:
      operationId: listFaqs
      summary: List FAQs
      security: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Faq' }
        '304':
          description: '`If-None-Match` names the current `ETag`'
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/stores:
    get:
      operationId: listStores
      summary: List stores
      security: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Store' }
        '304':
          description: '`If-None-Match` names the current `ETag`'
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/gift-tariffs:
    get:
      operationId: listGiftTariffs
      summary: List gift tariffs
      security: []
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/GiftTariff' }
        '304':
          description: '`If-None-Match` names the current `ETag`'
        default: { $ref: '#/components/responses/Problem' }
  '/v1/catalog/offers/{code}/terms':
    get:
      operationId: getOfferTerms
      summary: Render an offer's terms as a page
      security: []
      parameters:
        - name: code
          in: path
          required: true
          schema: { type: string, minLength: 1, maxLength: 64 }
        - name: language
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: Success
          content:
            text/html:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    session:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      schema: { type: string, minLength: 1, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: 30 unless given.
      schema: { type: integer, minimum: 1, maximum: 200 }
    TypeFilter:
      name: type
      in: query
      schema:
        type: array
        maxItems: 10
        items: { $ref: '#/components/schemas/TransactionType' }
    StatusFilter:
      name: status
      in: query
      schema: { $ref: '#/components/schemas/TransactionStatus' }
    LineFilter:
      name: lineId
      in: query
      schema: { type: string, format: uuid }
    FromDate:
      name: from
      in: query
      description: 'Inclusive, in Asia/Amman.'
      schema: { type: string, format: date }
    ToDate:
      name: to
      in: query
      description: 'Inclusive, in Asia/Amman.'
      schema: { type: string, format: date }
    SearchText:
      name: search
      in: query
      description: 'A reference, a phone number or an amount in JOD, as typed.'
      schema: { type: string, minLength: 0, maxLength: 64 }
  responses:
    Problem:
      description: A refusal or a failure
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      description: An RFC 9457 problem.
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: Stable and machine-readable.
        detail:
          type: string
          description: 'For the subscriber, in the `Accept-Language` language.'
        cause:
          type: string
          description: 'For the developer, when the request breaks this contract.'
        retryAfterSeconds: { type: integer }
        attemptsRemaining: { type: integer }
    Language:
      type: string
      enum: [ar, en]
    LocalizedText:
      type: object
      required: [en, ar]
      properties:
        en: { type: string }
        ar: { type: string }
    Fils:
      type: integer
      format: int64
      description: '1 JOD is 1,000 fils.'
    Msisdn:
      type: string
      pattern: '^7[0-9]{8}$'
    Month:
      type: string
      pattern: '^[0-9]{4}-[0-9]{2}$'
    Email: { type: string, minLength: 1, maxLength: 254 }
    Password:
      type: string
      minLength: 1
      maxLength: 1000
      description: A new password has at least 8 characters and at most 72 bytes.
    EmailCode:
      type: string
      pattern: '^[0-9]{6}$'
    DeviceName: { type: string, minLength: 0, maxLength: 100 }
    PushPlatform:
      type: string
      enum: [ios, android]
    Phrase: { type: string, minLength: 1, maxLength: 60 }
    User:
      type: object
      required: [id, authSubject, language, biometricEnabled, createdAt]
      properties:
        id: { type: string, format: uuid }
        authSubject:
          type: string
          description: The email address.
        language: { $ref: '#/components/schemas/Language' }
        biometricEnabled:
          type: boolean
          description: For the device of this session.
        createdAt: { type: string, format: date-time }
    Authentication:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Session:
      type: object
      required: [id, deviceName, current, createdAt, lastSeenAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        current: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time }
    Shortcut:
      type: object
      required: [actionKey, position]
      properties:
        actionKey:
          type: string
          pattern: '^[a-z_]{1,40}$'
        position: { type: integer, minimum: 0, maximum: 5 }
    Home:
      type: object
      required: [lines, totalDueFils, recentTransactions, unreadNotificationCount]
      properties:
        lines:
          type: array
          items: { $ref: '#/components/schemas/Line' }
        totalDueFils: { $ref: '#/components/schemas/Fils' }
        recentTransactions:
          type: array
          items: { $ref: '#/components/schemas/Transaction' }
        unreadNotificationCount: { type: integer }
        shortcuts:
          type: array
          items: { $ref: '#/components/schemas/Shortcut' }
          description: Absent until the user edits the shortcut bar.
    LineType:
      type: string
      enum: [prepaid, postpaid, 4g, fiber]
    LineStatus:
      type: string
      enum: [active, suspended, expired, pending_link]
    UnitKind:
      type: string
      enum: [data, minutes, sms]
    LinkRequest:
      type: object
      required:
        [
          id,
          msisdn,
          status,
          sentToContactNumber,
          expiresInSeconds,
          resendInSeconds,
          attemptsRemaining,
        ]
      properties:
        id: { type: string, format: uuid }
        msisdn: { $ref: '#/components/schemas/Msisdn' }
        status: { $ref: '#/components/schemas/LineStatus' }
        sentToContactNumber: { type: boolean }
        expiresInSeconds: { type: integer }
        resendInSeconds: { type: integer }
        attemptsRemaining: { type: integer }
    Line:
      type: object
      required:
        [
          id,
          userId,
          subscriptionId,
          msisdn,
          nickname,
          type,
          status,
          planName,
          planPriceFils,
          planPeriodDays,
          balanceFils,
          amountDueFils,
          overdue,
          partPaid,
          deferredDebtFils,
          payLaterEligible,
          units,
          dataUsageRateMB,
          lastSync,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        subscriptionId: { type: string, format: uuid }
        msisdn: { $ref: '#/components/schemas/Msisdn' }
        nickname:
          type: string
          description: Empty until the user names the line.
        type: { $ref: '#/components/schemas/LineType' }
        status: { $ref: '#/components/schemas/LineStatus' }
        planName: { $ref: '#/components/schemas/LocalizedText' }
        planPriceFils: { $ref: '#/components/schemas/Fils' }
        planPeriodDays: { type: integer }
        expiryDate:
          type: string
          format: date
          description: The last valid day. Absent for billed lines.
        balanceFils:
          description: 'On a billed line, credit towards the next invoice.'
          allOf:
            - $ref: '#/components/schemas/Fils'
        amountDueFils: { $ref: '#/components/schemas/Fils' }
        dueDate:
          type: string
          format: date
          description: The earliest due date of the open invoices.
        overdue: { type: boolean }
        partPaid: { type: boolean }
        deferredDebtFils: { $ref: '#/components/schemas/Fils' }
        debtDueDate: { type: string, format: date }
        payLaterEligible: { type: boolean }
        units:
          type: array
          items: { $ref: '#/components/schemas/UnitBalance' }
        dataUsageRateMB:
          type: integer
          format: int64
          description: Mean MB a day over the last 7 full days.
        lastSync: { type: string, format: date-time }
    UnitBalance:
      type: object
      description: The sum of the unexpired bundles of one kind.
      required: [lineId, kind, unit, unlimited, remaining, total]
      properties:
        lineId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/UnitKind' }
        unit:
          type: string
          enum: [MB, min, msg]
        unlimited: { type: boolean }
        remaining: { type: integer, format: int64 }
        total: { type: integer, format: int64 }
        expiresAt: { type: string, format: date-time }
    Bundle:
      type: object
      required: [id, kind, name, unlimited, remaining, total, startsAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/UnitKind' }
        name: { $ref: '#/components/schemas/LocalizedText' }
        unlimited: { type: boolean }
        remaining: { type: integer, format: int64 }
        total: { type: integer, format: int64 }
        startsAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    Allowance:
      type: object
      required: [kind, unlimited, total]
      properties:
        kind: { $ref: '#/components/schemas/UnitKind' }
        unlimited: { type: boolean }
        total: { type: integer, format: int64 }
    DailyUsage:
      type: object
      required: [date, dataMB, minutes, sms]
      properties:
        date: { type: string, format: date }
        dataMB: { type: integer, format: int64 }
        minutes: { type: integer, format: int64 }
        sms: { type: integer, format: int64 }
    ServiceState:
      type: string
      enum: [active, activating, deactivating, inactive]
    ServiceAction:
      type: string
      enum: [activate, deactivate]
    ServicePeriod:
      type: string
      enum: [day, week, month, once]
    LineService:
      type: object
      required: [lineId, serviceId, name, priceFils, period, state, changedAt]
      properties:
        lineId: { type: string, format: uuid }
        serviceId: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
        priceFils: { $ref: '#/components/schemas/Fils' }
        period: { $ref: '#/components/schemas/ServicePeriod' }
        state: { $ref: '#/components/schemas/ServiceState' }
        changedAt: { type: string, format: date-time }
        renewsAt: { type: string, format: date-time }
        failureReason:
          description: 'Why the latest change was reverted, or why the service ended.'
          allOf:
            - $ref: '#/components/schemas/LocalizedText'
    LineDetail:
      type: object
      required: [planAllowances, bundles, dailyUsage, services]
      properties:
        planAllowances:
          type: array
          items: { $ref: '#/components/schemas/Allowance' }
        bundles:
          type: array
          items: { $ref: '#/components/schemas/Bundle' }
        dailyUsage:
          type: array
          items: { $ref: '#/components/schemas/DailyUsage' }
          description: 'The last 14 days, oldest first.'
        services:
          type: array
          items: { $ref: '#/components/schemas/LineService' }
    InvoiceStatus:
      type: string
      enum: [unpaid, paid, overdue]
    InvoiceCategory:
      type: string
      enum: [plan, usage, roaming, services, devices, other, discounts, taxes]
    Invoice:
      type: object
      required:
        [
          id,
          lineId,
          number,
          month,
          periodStart,
          periodEnd,
          dueDate,
          status,
          amountFils,
          remainingFils,
          pendingFils,
          hasPdf,
        ]
      properties:
        id: { type: string, format: uuid }
        lineId: { type: string, format: uuid }
        number: { type: string }
        month: { $ref: '#/components/schemas/Month' }
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        dueDate: { type: string, format: date }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        amountFils: { $ref: '#/components/schemas/Fils' }
        remainingFils: { $ref: '#/components/schemas/Fils' }
        pendingFils:
          description: The part of the remainder that pending payments cover.
          allOf:
            - $ref: '#/components/schemas/Fils'
        paidAt: { type: string, format: date-time }
        hasPdf: { type: boolean }
    InvoiceItem:
      type: object
      required: [code, category, label, amountFils]
      properties:
        code: { type: string }
        category: { $ref: '#/components/schemas/InvoiceCategory' }
        label: { $ref: '#/components/schemas/LocalizedText' }
        amountFils: { $ref: '#/components/schemas/Fils' }
    InvoicePayment:
      type: object
      required: [appliedFils, transaction]
      properties:
        appliedFils:
          description: Negative for a refund.
          allOf:
            - $ref: '#/components/schemas/Fils'
        transaction: { $ref: '#/components/schemas/Transaction' }
    InvoiceItemChange:
      type: object
      required: [code, category, label, kind, previousFils, differenceFils]
      properties:
        code: { type: string }
        category: { $ref: '#/components/schemas/InvoiceCategory' }
        label: { $ref: '#/components/schemas/LocalizedText' }
        kind:
          type: string
          enum: [added, removed, changed]
        previousFils: { $ref: '#/components/schemas/Fils' }
        differenceFils: { $ref: '#/components/schemas/Fils' }
    InvoiceDiff:
      type: object
      required: [previousMonth, differenceFils, changes]
      properties:
        previousMonth: { $ref: '#/components/schemas/Month' }
        differenceFils: { $ref: '#/components/schemas/Fils' }
        changes:
          type: array
          items: { $ref: '#/components/schemas/InvoiceItemChange' }
          description: Their differences sum to `differenceFils`.
    InvoiceDetail:
      type: object
      required: [invoice, items, payments]
      properties:
        invoice: { $ref: '#/components/schemas/Invoice' }
        items:
          type: array
          items: { $ref: '#/components/schemas/InvoiceItem' }
        payments:
          type: array
          items: { $ref: '#/components/schemas/InvoicePayment' }
        diff: { $ref: '#/components/schemas/InvoiceDiff' }
    SavedCard:
      type: object
      description: The gateway token stays on the server.
      required: [id, userId, brand, last4, expiry, expired, isDefault]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        brand: { type: string }
        last4: { type: string }
        expiry:
          type: string
          description: MM/YY
        expired: { type: boolean }
        isDefault: { type: boolean }
    CardSetup:
      type: object
      required: [id, status]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        actionUrl: { type: string }
        failureReason: { $ref: '#/components/schemas/LocalizedText' }
    IntentType:
      type: string
      enum: [recharge, bill_payment, renewal, gift, service_change]
    PaymentMethod:
      type: string
      enum: [card, voucher, balance, external]
    GiftType:
      type: string
      enum: [credit, bill, subscription, data]
    PaymentIntent:
      type: object
      description: 'What to pay for, and how.'
      required: [type, method]
      properties:
        type: { $ref: '#/components/schemas/IntentType' }
        lineId:
          type: string
          format: uuid
          description: "The user's line. For a gift, the sender."
        targetMsisdn:
          description: 'In place of `lineId` to pay any number. For a gift, the recipient.'
          allOf:
            - $ref: '#/components/schemas/Msisdn'
        subscriptionId:
          type: string
          format: uuid
          description: The expected target. A reassigned number is refused.
        amountFils:
          type: integer
          format: int64
          minimum: 0
          maximum: 1000000000
          description: A bill payment without it pays the whole remainder.
        invoiceId: { type: string, format: uuid }
        payLater: { type: boolean }
        giftType: { $ref: '#/components/schemas/GiftType' }
        dataMB: { type: integer, format: int64, minimum: 0, maximum: 100000000 }
        serviceId: { type: string, minLength: 1, maxLength: 64 }
        serviceAction: { $ref: '#/components/schemas/ServiceAction' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        savedCardId:
          type: string
          format: uuid
          description: A card payment without it opens the card page.
        saveCard: { type: boolean }
        voucherCode:
          type: string
          pattern: '^[0-9]{14}$'
    Quote:
      type: object
      description: Balance and debt figures are present only for the linked user.
      required: [type, subscriptionId, targetMsisdn, amountFils, feeFils, totalFils]
      properties:
        type: { $ref: '#/components/schemas/TransactionType' }
        subscriptionId: { type: string, format: uuid }
        targetMsisdn: { $ref: '#/components/schemas/Msisdn' }
        lineId:
          type: string
          format: uuid
          description: The user's line that the transaction will be on.
        label: { $ref: '#/components/schemas/LocalizedText' }
        amountFils: { $ref: '#/components/schemas/Fils' }
        feeFils: { $ref: '#/components/schemas/Fils' }
        totalFils: { $ref: '#/components/schemas/Fils' }
        debtRepaidFils: { $ref: '#/components/schemas/Fils' }
        creditedFils: { $ref: '#/components/schemas/Fils' }
        balanceAfterFils: { $ref: '#/components/schemas/Fils' }
        debtDueDate: { type: string, format: date }
        validUntil: { type: string, format: date }
        card: { $ref: '#/components/schemas/CardSummary' }
    PaymentRequest:
      type: object
      required: [intent, quotedTotalFils]
      properties:
        intent: { $ref: '#/components/schemas/PaymentIntent' }
        quotedTotalFils: { type: integer, format: int64, minimum: 0, maximum: 1000000000 }
    TransactionType:
      type: string
      enum:
        [
          recharge,
          bill_payment,
          renewal,
          renewal_deferred,
          gift_sent,
          gift_received,
          service_change,
          usage_charge,
          refund,
          opening_balance,
        ]
    TransactionStatus:
      type: string
      enum: [pending, succeeded, failed]
    CardSummary:
      type: object
      required: [brand, last4]
      properties:
        brand: { type: string }
        last4: { type: string }
    AppliedInvoice:
      type: object
      required: [id, number, month, appliedFils]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        month: { $ref: '#/components/schemas/Month' }
        appliedFils: { $ref: '#/components/schemas/Fils' }
    Transaction:
      type: object
      description: >-
        Balance, debt and invoice fields are present only for the linked user, and card fields
        only for the payer.
      required:
        [
          id,
          reference,
          type,
          status,
          method,
          targetMsisdn,
          amountFils,
          feeFils,
          paidByUser,
          repeatable,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
        lineId:
          type: string
          format: uuid
          description: Absent when the subscription is not linked to the user.
        type: { $ref: '#/components/schemas/TransactionType' }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        targetMsisdn: { $ref: '#/components/schemas/Msisdn' }
        senderMsisdn: { $ref: '#/components/schemas/Msisdn' }
        label:
          description: 'The plan, service, invoice month or payment channel.'
          allOf:
            - $ref: '#/components/schemas/LocalizedText'
        amountFils: { $ref: '#/components/schemas/Fils' }
        feeFils: { $ref: '#/components/schemas/Fils' }
        debtRepaidFils: { $ref: '#/components/schemas/Fils' }
        creditedFils: { $ref: '#/components/schemas/Fils' }
        balanceAfterFils: { $ref: '#/components/schemas/Fils' }
        paidByUser: { type: boolean }
        card: { $ref: '#/components/schemas/CardSummary' }
        actionUrl:
          type: string
          description: The card page that the payer must complete.
        failureCode: { type: string }
        failureReason: { $ref: '#/components/schemas/LocalizedText' }
        giftType: { $ref: '#/components/schemas/GiftType' }
        dataMB: { type: integer, format: int64 }
        serviceId: { type: string }
        serviceAction: { $ref: '#/components/schemas/ServiceAction' }
        invoiceId: { type: string, format: uuid }
        appliedInvoices:
          type: array
          items: { $ref: '#/components/schemas/AppliedInvoice' }
          description: Only from `getTransaction`.
        originalTransactionId: { type: string, format: uuid }
        refundTransactionId: { type: string, format: uuid }
        repeatable: { type: boolean }
        repeatIntent: { $ref: '#/components/schemas/PaymentIntent' }
        createdAt: { type: string, format: date-time }
        fundedAt: { type: string, format: date-time }
        settledAt: { type: string, format: date-time }
    TransactionPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Transaction' }
        nextCursor: { type: string }
    GiftPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Gift' }
        nextCursor: { type: string }
    NotificationPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        nextCursor: { type: string }
    TypeTotal:
      type: object
      required: [type, paidFils, fromBalanceFils]
      properties:
        type: { $ref: '#/components/schemas/TransactionType' }
        paidFils: { $ref: '#/components/schemas/Fils' }
        fromBalanceFils: { $ref: '#/components/schemas/Fils' }
    MonthTotal:
      type: object
      required: [month, paidFils, fromBalanceFils, transactionCount, types]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        paidFils: { $ref: '#/components/schemas/Fils' }
        fromBalanceFils: { $ref: '#/components/schemas/Fils' }
        transactionCount: { type: integer }
        types:
          type: array
          items: { $ref: '#/components/schemas/TypeTotal' }
    TransactionSummary:
      type: object
      required: [paidFils, fromBalanceFils, transactionCount, months]
      properties:
        paidFils:
          description: 'Paid by card, by voucher or elsewhere, and not refunded.'
          allOf:
            - $ref: '#/components/schemas/Fils'
        fromBalanceFils:
          description: >-
            Spent from a balance, and not refunded. Adding it to `paidFils` would count
            recharges twice.
          allOf:
            - $ref: '#/components/schemas/Fils'
        transactionCount: { type: integer }
        months:
          type: array
          items: { $ref: '#/components/schemas/MonthTotal' }
          description: Newest first.
    VoiceShortcut:
      type: object
      required: [id, phrase, transaction]
      properties:
        id: { type: string, format: uuid }
        phrase: { type: string }
        transactionTemplate:
          description: Absent while the line that it needs is not linked.
          allOf:
            - $ref: '#/components/schemas/PaymentIntent'
        transaction:
          description: The transaction that it repeats.
          allOf:
            - $ref: '#/components/schemas/Transaction'
    GiftDirection:
      type: string
      enum: [sent, received]
    Gift:
      type: object
      description: A sent gift's id is also the id of its transaction.
      required: [id, lineId, direction, counterpartMsisdn, giftType, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        lineId: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/GiftDirection' }
        counterpartMsisdn: { $ref: '#/components/schemas/Msisdn' }
        giftType: { $ref: '#/components/schemas/GiftType' }
        amountFils: { $ref: '#/components/schemas/Fils' }
        dataMB: { type: integer, format: int64 }
        status:
          type: string
          enum: [pending, delivered, failed]
        failureReason: { $ref: '#/components/schemas/LocalizedText' }
        createdAt: { type: string, format: date-time }
        acceptedAt: { type: string, format: date-time }
    GiftTariff:
      type: object
      required: [giftType, feeFils]
      properties:
        giftType: { $ref: '#/components/schemas/GiftType' }
        feeFils: { $ref: '#/components/schemas/Fils' }
        dataMB: { type: integer, format: int64 }
        priceFils: { $ref: '#/components/schemas/Fils' }
        validityDays: { type: integer }
    NotificationCategory:
      type: string
      enum: [payments, gifts, services, bills, plan, usage]
    Notification:
      type: object
      required: [id, category, title, body, link, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        lineId: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/LocalizedText' }
        body: { $ref: '#/components/schemas/LocalizedText' }
        link:
          type: string
          description: An in-app path.
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPreferences:
      type: object
      required: [mutedCategories]
      properties:
        mutedCategories:
          type: array
          maxItems: 6
          items: { $ref: '#/components/schemas/NotificationCategory' }
    Configuration:
      type: object
      required: [shopUrl, supportPhone, supportEmail, minimumAppVersion]
      properties:
        shopUrl: { type: string }
        supportPhone: { type: string }
        supportEmail: { type: string }
        minimumAppVersion: { type: string }
        appStoreUrl: { type: string }
        playStoreUrl: { type: string }
    Service:
      type: object
      required: [id, category, name, description, priceFils, period, lineTypes, keywords]
      properties:
        id: { type: string }
        category: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
        description: { $ref: '#/components/schemas/LocalizedText' }
        priceFils: { $ref: '#/components/schemas/Fils' }
        period: { $ref: '#/components/schemas/ServicePeriod' }
        lineTypes:
          type: array
          items: { $ref: '#/components/schemas/LineType' }
        unitKind: { $ref: '#/components/schemas/UnitKind' }
        unitAmount: { type: integer, format: int64 }
        keywords:
          type: array
          items: { type: string }
    Offer:
      type: object
      required:
        [
          id,
          deviceName,
          deviceKind,
          listPriceFils,
          discountedPriceFils,
          discountPct,
          commitmentMonths,
          postpaidOnly,
          validUntil,
          termsText,
          shopUrl,
          keywords,
        ]
      properties:
        id: { type: string }
        deviceName: { $ref: '#/components/schemas/LocalizedText' }
        deviceKind:
          type: string
          enum: [phone, tablet, watch, router, earbuds]
        listPriceFils: { $ref: '#/components/schemas/Fils' }
        discountedPriceFils: { $ref: '#/components/schemas/Fils' }
        discountPct: { type: integer }
        commitmentMonths: { type: integer }
        postpaidOnly: { type: boolean }
        validUntil: { type: string, format: date }
        termsText: { $ref: '#/components/schemas/LocalizedText' }
        shopUrl: { type: string }
        keywords:
          type: array
          items: { type: string }
    Faq:
      type: object
      required: [id, category, question, answer, keywords]
      properties:
        id: { type: string }
        category: { type: string }
        question: { $ref: '#/components/schemas/LocalizedText' }
        answer: { $ref: '#/components/schemas/LocalizedText' }
        actionKey: { type: string }
        keywords:
          type: array
          items: { type: string }
    Facility:
      type: string
      enum:
        [
          sim_swap,
          esim,
          device_sales,
          device_repair,
          bill_payment,
          fiber_desk,
          wheelchair_access,
          parking,
        ]
    TimeOfDay:
      type: string
      pattern: '^[0-9]{2}:[0-9]{2}$'
    OpeningInterval:
      type: object
      required: [open, close]
      properties:
        open: { $ref: '#/components/schemas/TimeOfDay' }
        close: { $ref: '#/components/schemas/TimeOfDay' }
    WeeklyHours:
      type: object
      required: [day, open, close]
      properties:
        day:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        open: { $ref: '#/components/schemas/TimeOfDay' }
        close: { $ref: '#/components/schemas/TimeOfDay' }
    SpecialHours:
      type: object
      required: [startDate, endDate, intervals, label]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        intervals:
          type: array
          items: { $ref: '#/components/schemas/OpeningInterval' }
          description: Empty means closed.
        label: { $ref: '#/components/schemas/LocalizedText' }
    Store:
      type: object
      required:
        [id, name, city, address, lat, lng, facilities, utcOffsetMinutes, hours, specialHours]
      properties:
        id: { type: string }
        name: { $ref: '#/components/schemas/LocalizedText' }
        city: { $ref: '#/components/schemas/LocalizedText' }
        address: { $ref: '#/components/schemas/LocalizedText' }
        phone: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        facilities:
          type: array
          items: { $ref: '#/components/schemas/Facility' }
        utcOffsetMinutes: { type: integer }
        hours:
          type: array
          items: { $ref: '#/components/schemas/WeeklyHours' }
        specialHours:
          type: array
          items: { $ref: '#/components/schemas/SpecialHours' }
          description: Sorted and non-overlapping.
    EventTopic:
      type: string
      enum: [lines, transactions, invoices, cards, gifts, notifications]
    Event:
      type: object
      description: A WebSocket message that names the resources that changed.
      required: [topics]
      properties:
        topics:
          type: array
          items: { $ref: '#/components/schemas/EventTopic' }
