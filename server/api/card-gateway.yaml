openapi: 3.0.3
info:
  title: Sila card gateway contract
  version: 1.0.0
  description: >-
    What Sila needs from an acquirer. When a charge reaches a final status, the gateway posts
    `{"reference": "…"}` to Sila's `/webhooks/card-gateway` with the header `Sila-Signature:
    t=UNIX_SECONDS,v1=HEX`, where HEX is the HMAC-SHA256 of `UNIX_SECONDS.BODY`. Sila then looks
    the charge up, so callbacks may be lost, repeated or reordered.
security:
  - apiKey: []
paths:
  /charges:
    post:
      operationId: createCharge
      summary: 'Charge a token, or open a card page'
      description: 'Idempotent on `reference`: a known reference returns its charge unchanged.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChargeRequest' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Charge' }
        default: { $ref: '#/components/responses/Problem' }
  '/charges/{reference}':
    get:
      operationId: getCharge
      summary: Look a charge up
      description: '404 is not a failure: the request that creates the charge may still arrive.'
      parameters:
        - name: reference
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Charge' }
        default: { $ref: '#/components/responses/Problem' }
  '/charges/{reference}/cancel':
    post:
      operationId: cancelCharge
      summary: Cancel a charge that has not been captured
      description: >-
        Returns a `processing` or final charge unchanged. Otherwise blocks the reference
        permanently, even an unknown one, and returns it as `cancelled`.
      parameters:
        - name: reference
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Charge' }
        default: { $ref: '#/components/responses/Problem' }
  '/charges/{reference}/refund':
    post:
      operationId: refundCharge
      summary: Refund a succeeded charge in full
      description: Idempotent.
      parameters:
        - name: reference
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Charge' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    apiKey:
      type: http
      scheme: bearer
  responses:
    Problem:
      description: 'The outcome is unknown, and Sila retries'
  schemas:
    ChargeRequest:
      type: object
      required: [reference, amountFils, saveCard, returnUrl, language]
      properties:
        reference: { type: string }
        amountFils:
          type: integer
          format: int64
          description: 0 verifies a card without charging it.
        token:
          type: string
          description: A saved card. Without it the payer enters a card on the page.
        saveCard: { type: boolean }
        returnUrl:
          type: string
          description: Where the card page redirects when it is finished.
        language:
          type: string
          enum: [ar, en]
    Charge:
      type: object
      required: [reference, amountFils, status, refunded]
      properties:
        reference: { type: string }
        amountFils: { type: integer, format: int64 }
        status:
          type: string
          enum: [requires_action, processing, succeeded, declined, cancelled]
        actionUrl:
          type: string
          description: The card or 3-D Secure page.
        declineCode:
          type: string
          enum: [insufficient_funds, card_expired, authentication_failed, card_declined]
        refunded: { type: boolean }
        card: { $ref: '#/components/schemas/Card' }
    Card:
      type: object
      required: [fingerprint, brand, last4, expiryMonth, expiryYear]
      properties:
        token:
          type: string
          description: Present when the card is saved.
        fingerprint:
          type: string
          description: Equal for equal card numbers.
        brand: { type: string }
        last4: { type: string }
        expiryMonth: { type: integer }
        expiryYear: { type: integer }
