openapi: 3.0.3
info:
  title: Sila operator API
  version: 1.0.0
  description: >-
    What the operator's systems send to Sila and read from it. It is served on `OPERATOR_ADDRESS`.
    Every write is idempotent, so any request may be repeated after a timeout. A body has at most
    16 MiB.
security:
  - operatorKey: []
paths:
  /v1/plans:
    post:
      operationId: savePlans
      summary: Create or update plans
      description: >-
        A change applies from each subscription's next period. A plan's line type cannot change.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 1000
              items: { $ref: '#/components/schemas/Plan' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  /v1/subscriptions:
    post:
      operationId: saveSubscriptions
      summary: Create or update subscriptions
      description: >-
        The batch is applied whole or not at all. An update ignores `periodEndDate` and the
        opening amounts.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 1000
              items: { $ref: '#/components/schemas/SubscriptionRecord' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/subscriptions/{externalSubscriptionId}':
    get:
      operationId: getSubscription
      summary: Get a subscription's current state
      parameters:
        - $ref: '#/components/parameters/ExternalSubscriptionIdParameter'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/subscriptions/{externalSubscriptionId}/termination':
    put:
      operationId: terminateSubscription
      summary: Terminate a subscription
      description: >-
        Ends its link and its recurring charges, frees its number, and posts its balance and debt
        to the closing account.
      parameters:
        - $ref: '#/components/parameters/ExternalSubscriptionIdParameter'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClosingAmounts' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/subscriptions/{externalSubscriptionId}/reassignment':
    put:
      operationId: reassignNumber
      summary: Give a subscription's number to a new subscription
      description: >-
        Terminates the subscription in the path and creates the one in the body, atomically.
      parameters:
        - $ref: '#/components/parameters/ExternalSubscriptionIdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubscriptionRecord' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClosingAmounts' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/subscriptions/{externalSubscriptionId}/link':
    put:
      operationId: createLink
      summary: Link a subscription to a user's account
      description: >-
        Needs no code and ignores a linking lock. Release another user's link first.
      parameters:
        - $ref: '#/components/parameters/ExternalSubscriptionIdParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Link' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: releaseLink
      summary: Remove a subscription from its user's account
      parameters:
        - $ref: '#/components/parameters/ExternalSubscriptionIdParameter'
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  /v1/usage-events:
    post:
      operationId: recordUsageEvents
      summary: Record usage
      description: >-
        Returns one result per event, in order. After an error, send the whole batch again.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 1000
              items: { $ref: '#/components/schemas/UsageEvent' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/UsageResult' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/invoices/{number}':
    put:
      operationId: saveInvoice
      summary: Create or correct an invoice
      description: >-
        Once the invoice has payments, only its dates can change.
      parameters:
        - $ref: '#/components/parameters/InvoiceNumberParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvoiceRecord' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/invoices/{number}/pdf':
    put:
      operationId: saveInvoicePdf
      summary: Store an invoice's PDF
      parameters:
        - $ref: '#/components/parameters/InvoiceNumberParameter'
      requestBody:
        required: true
        content:
          application/pdf:
            schema: { type: string, format: binary }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  /v1/external-payments:
    post:
      operationId: recordExternalPayment
      summary: Record a payment made at a store or a bank
      description: >-
        Applied once per `externalPaymentId`, as a bill payment on a billed line and as a recharge
        on any other.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExternalPayment' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/vouchers:
    post:
      operationId: saveVouchers
      summary: Issue a batch of vouchers
      description: >-
        A known code stays as it is, redeemed or not, and is refused with another amount.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 10000
              items: { $ref: '#/components/schemas/Voucher' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/services:
    put:
      operationId: replaceServices
      summary: Replace all services
      description: >-
        An omitted service is no longer sold. Lines that have it keep it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/Service' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/offers:
    put:
      operationId: replaceOffers
      summary: Replace all offers
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/Offer' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/faqs:
    put:
      operationId: replaceFaqs
      summary: Replace all FAQs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/Faq' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/gift-tariffs:
    put:
      operationId: replaceGiftTariffs
      summary: Replace the gift tariff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 100
              items: { $ref: '#/components/schemas/GiftTariff' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/stores:
    put:
      operationId: replaceStores
      summary: Replace all stores
      description: >-
        An omitted store is deleted with its special hours.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/Store' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  /v1/catalog/store-special-hours:
    put:
      operationId: replaceSpecialHours
      summary: Replace the special hours of all stores
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 5000
              items: { $ref: '#/components/schemas/SpecialHours' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/transactions/{reference}':
    get:
      operationId: getTransaction
      summary: Look a transaction up
      parameters:
        - $ref: '#/components/parameters/ReferenceParameter'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/transactions/{reference}/refund':
    put:
      operationId: refundCardPayment
      summary: Refund a card recharge or bill payment in full
      description: >-
        Returns the refund, which is `pending` until the card gateway confirms it.
      parameters:
        - $ref: '#/components/parameters/ReferenceParameter'
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Problem' }
  /v1/unresolved-orders:
    get:
      operationId: listUnresolvedOrders
      summary: List the oldest 1000 transactions whose order needs resolution
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/orders/{reference}/resolution':
    put:
      operationId: resolveOrder
      summary: Give an open order its final status
      description: >-
        A failed order is refunded.
      parameters:
        - $ref: '#/components/parameters/ReferenceParameter'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderResolution' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Problem' }
  '/v1/settlement-reports/{date}':
    get:
      operationId: getSettlementReport
      summary: Report the money collected and refunded on a day in Asia/Amman
      parameters:
        - name: date
          in: path
          required: true
          schema: { type: string, format: date }
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string }
        - name: limit
          in: query
          description: 1000 unless given.
          schema: { type: integer, minimum: 1, maximum: 10000 }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SettlementReport' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    operatorKey:
      type: http
      scheme: bearer
      description: Any key in `OPERATOR_API_KEYS`.
  parameters:
    ExternalSubscriptionIdParameter:
      name: externalSubscriptionId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Code' }
    InvoiceNumberParameter:
      name: number
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Code' }
    ReferenceParameter:
      name: reference
      in: path
      required: true
      description: 'Such as `SL-7K2M-9QXD`. Case, spaces and dashes are ignored.'
      schema: { type: string, maxLength: 64 }
  responses:
    Problem:
      description: A refusal or a failure
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Code: { type: string, pattern: '^[A-Za-z0-9][A-Za-z0-9_.-]{0,63}$' }
    Msisdn: { type: string, pattern: '^7[0-9]{8}$' }
    Fils:
      type: integer
      format: int64
      minimum: 0
      maximum: 1000000000000
      description: '1 JOD is 1,000 fils.'
    LineType:
      type: string
      enum: [prepaid, postpaid, 4g, fiber]
    UnitKind:
      type: string
      enum: [data, minutes, sms]
    ServicePeriod:
      type: string
      enum: [day, week, month, once]
    GiftType:
      type: string
      enum: [credit, bill, subscription, data]
    InvoiceCategory:
      type: string
      enum: [plan, usage, roaming, services, devices, other, discounts, taxes]
    DeviceKind:
      type: string
      enum: [phone, tablet, watch, router, earbuds]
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
          closing_balance,
        ]
    PaymentMethod:
      type: string
      enum: [card, voucher, balance, external]
    Problem:
      type: object
      description: >-
        An RFC 9457 problem. `code` is stable. `cause` names the property at fault, such as
        `/3/planCode` for the fourth record of a batch.
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer, format: int32 }
        code: { type: string }
        detail: { type: string }
        cause: { type: string }
    Plan:
      type: object
      description: >-
        A null allowance is unlimited.
      additionalProperties: false
      required: [code, nameEn, nameAr, lineType, priceFils, periodDays, minutes, sms, dataMB]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        nameEn: { type: string }
        nameAr: { type: string }
        lineType: { $ref: '#/components/schemas/LineType' }
        priceFils: { $ref: '#/components/schemas/Fils' }
        periodDays: { type: integer, format: int32 }
        minutes: { type: integer, format: int64, nullable: true }
        sms: { type: integer, format: int64, nullable: true }
        dataMB: { type: integer, format: int64, nullable: true }
    SubscriptionRecord:
      type: object
      description: >-
        `contactMsisdn` receives the linking code in place of `msisdn`. `periodEndDate` is the
        last day of the current plan period, and the expiry date of a prepaid or 4g line.
      additionalProperties: false
      required: [externalSubscriptionId, msisdn, planCode, status, payLaterEligible, periodEndDate]
      properties:
        externalSubscriptionId: { $ref: '#/components/schemas/Code' }
        msisdn: { $ref: '#/components/schemas/Msisdn' }
        contactMsisdn: { $ref: '#/components/schemas/Msisdn' }
        planCode: { $ref: '#/components/schemas/Code' }
        status: { type: string, enum: [active, suspended] }
        payLaterEligible: { type: boolean }
        periodEndDate: { type: string, format: date }
        openingBalanceFils: { $ref: '#/components/schemas/Fils' }
        openingDebtFils: { $ref: '#/components/schemas/Fils' }
    Subscription:
      type: object
      required:
        [
          externalSubscriptionId,
          msisdn,
          planCode,
          lineType,
          status,
          payLaterEligible,
          balanceFils,
          debtFils,
          amountDueFils,
          linked,
        ]
      properties:
        externalSubscriptionId: { $ref: '#/components/schemas/Code' }
        msisdn: { $ref: '#/components/schemas/Msisdn' }
        contactMsisdn: { $ref: '#/components/schemas/Msisdn' }
        planCode: { $ref: '#/components/schemas/Code' }
        lineType: { $ref: '#/components/schemas/LineType' }
        status: { type: string, enum: [active, suspended, terminated] }
        payLaterEligible: { type: boolean }
        expiryDate: { type: string, format: date }
        balanceFils: { type: integer, format: int64 }
        debtFils: { type: integer, format: int64 }
        amountDueFils: { type: integer, format: int64 }
        linked: { type: boolean }
    ClosingAmounts:
      type: object
      description: >-
        What the subscription held when it was terminated.
      required: [balanceFils, debtFils]
      properties:
        balanceFils: { type: integer, format: int64 }
        debtFils: { type: integer, format: int64 }
    Link:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    UsageEvent:
      type: object
      description: >-
        `unitPriceFils` is the price of each MB, minute or message that no bundle covers.
      additionalProperties: false
      required: [externalEventId, externalSubscriptionId, kind, quantity, unitPriceFils, occurredAt]
      properties:
        externalEventId: { type: string, maxLength: 128 }
        externalSubscriptionId: { type: string, maxLength: 128 }
        kind: { type: string, description: '`data`, `minutes` or `sms`.' }
        quantity: { type: integer, format: int64 }
        unitPriceFils: { type: integer, format: int64 }
        occurredAt: { type: string, format: date-time }
    UsageResult:
      type: object
      description: >-
        Only `recorded` changes anything.
      required: [externalEventId, result]
      properties:
        externalEventId: { type: string }
        result: { type: string, enum: [recorded, duplicate, unknown_subscription, invalid] }
    InvoiceRecord:
      type: object
      description: >-
        The items, taxes and discounts included, sum to `amountFils`.
      additionalProperties: false
      required: [externalSubscriptionId, periodStart, periodEnd, dueDate, amountFils, items]
      properties:
        externalSubscriptionId: { $ref: '#/components/schemas/Code' }
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        dueDate: { type: string, format: date }
        amountFils: { $ref: '#/components/schemas/Fils' }
        items:
          type: array
          minItems: 1
          maxItems: 1000
          items: { $ref: '#/components/schemas/InvoiceItem' }
    InvoiceItem:
      type: object
      description: >-
        `code` stays the same from month to month. A discount has a negative amount.
      additionalProperties: false
      required: [code, category, labelEn, labelAr, amountFils]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        category: { $ref: '#/components/schemas/InvoiceCategory' }
        labelEn: { type: string, minLength: 1 }
        labelAr: { type: string, minLength: 1 }
        amountFils: { type: integer, format: int64, minimum: -1000000000, maximum: 1000000000 }
    Invoice:
      type: object
      required: [number, amountFils, paidFils]
      properties:
        number: { type: string }
        amountFils: { type: integer, format: int64 }
        paidFils: { type: integer, format: int64 }
    ExternalPayment:
      type: object
      description: >-
        `invoiceNumber` is paid first. The channel names the store or bank for the subscriber.
        `paidAt` is the current time unless given.
      additionalProperties: false
      required: [externalPaymentId, externalSubscriptionId, amountFils]
      properties:
        externalPaymentId: { type: string, minLength: 1, maxLength: 128 }
        externalSubscriptionId: { $ref: '#/components/schemas/Code' }
        amountFils: { $ref: '#/components/schemas/Fils' }
        invoiceNumber: { type: string }
        channelEn: { type: string }
        channelAr: { type: string }
        paidAt: { type: string, format: date-time }
    Voucher:
      type: object
      additionalProperties: false
      required: [code, batchId, amountFils]
      properties:
        code: { type: string, pattern: '^[0-9]{14}$' }
        batchId: { $ref: '#/components/schemas/Code' }
        amountFils: { $ref: '#/components/schemas/Fils' }
        expiryDate: { type: string, format: date }
    Service:
      type: object
      additionalProperties: false
      required:
        [code, category, nameEn, nameAr, descriptionEn, descriptionAr, priceFils, period, lineTypes]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        category: { $ref: '#/components/schemas/Code' }
        nameEn: { type: string }
        nameAr: { type: string }
        descriptionEn: { type: string }
        descriptionAr: { type: string }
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
      additionalProperties: false
      required:
        [
          code,
          deviceName,
          deviceNameAr,
          deviceKind,
          listPriceFils,
          discountPct,
          commitmentMonths,
          postpaidOnly,
          validUntil,
          termsEn,
          termsAr,
        ]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        deviceName: { type: string }
        deviceNameAr: { type: string }
        deviceKind: { $ref: '#/components/schemas/DeviceKind' }
        listPriceFils: { $ref: '#/components/schemas/Fils' }
        discountPct: { type: integer, format: int32 }
        commitmentMonths: { type: integer, format: int32 }
        postpaidOnly: { type: boolean }
        validUntil: { type: string, format: date }
        termsEn: { type: string }
        termsAr: { type: string }
        keywords:
          type: array
          items: { type: string }
    Faq:
      type: object
      additionalProperties: false
      required: [code, category, questionEn, questionAr, answerEn, answerAr]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        category: { $ref: '#/components/schemas/Code' }
        questionEn: { type: string }
        questionAr: { type: string }
        answerEn: { type: string }
        answerAr: { type: string }
        actionKey: { $ref: '#/components/schemas/Code' }
        keywords:
          type: array
          items: { type: string }
    GiftTariff:
      type: object
      description: >-
        One per gift type, and one per bundle for `data`, which alone has the optional
        properties.
      additionalProperties: false
      required: [giftType, feeFils]
      properties:
        giftType: { $ref: '#/components/schemas/GiftType' }
        feeFils: { $ref: '#/components/schemas/Fils' }
        dataMB: { type: integer, format: int64 }
        priceFils: { $ref: '#/components/schemas/Fils' }
        validityDays: { type: integer, format: int32 }
    Interval:
      type: object
      description: >-
        Times are `HH:mm`, and `close` may be `24:00`. It runs past midnight when `close <=
        open`.
      additionalProperties: false
      required: [open, close]
      properties:
        open: { type: string }
        close: { type: string }
    Intervals:
      type: array
      description: Empty means closed.
      items: { $ref: '#/components/schemas/Interval' }
    Store:
      type: object
      additionalProperties: false
      required:
        [
          code,
          nameEn,
          nameAr,
          cityEn,
          cityAr,
          addressEn,
          addressAr,
          lat,
          lng,
          timeZone,
          facilities,
          sun,
          mon,
          tue,
          wed,
          thu,
          fri,
          sat,
        ]
      properties:
        code: { $ref: '#/components/schemas/Code' }
        nameEn: { type: string }
        nameAr: { type: string }
        cityEn: { type: string }
        cityAr: { type: string }
        addressEn: { type: string }
        addressAr: { type: string }
        phone: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timeZone: { type: string }
        facilities:
          type: array
          items: { $ref: '#/components/schemas/Facility' }
        sun: { $ref: '#/components/schemas/Intervals' }
        mon: { $ref: '#/components/schemas/Intervals' }
        tue: { $ref: '#/components/schemas/Intervals' }
        wed: { $ref: '#/components/schemas/Intervals' }
        thu: { $ref: '#/components/schemas/Intervals' }
        fri: { $ref: '#/components/schemas/Intervals' }
        sat: { $ref: '#/components/schemas/Intervals' }
    SpecialHours:
      type: object
      description: >-
        The `storeCode` `*` applies to all stores. Ranges with one `storeCode` must not overlap.
      additionalProperties: false
      required: [storeCode, startDate, endDate, hours, labelEn, labelAr]
      properties:
        storeCode: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        hours: { $ref: '#/components/schemas/Intervals' }
        labelEn: { type: string }
        labelAr: { type: string }
    Transaction:
      type: object
      description: >-
        A refund has the `originalReference` of its payment. `fundedAt` is when the money moved.
      required:
        [
          id,
          reference,
          type,
          status,
          method,
          externalSubscriptionId,
          targetMsisdn,
          amountFils,
          feeFils,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
        type: { $ref: '#/components/schemas/TransactionType' }
        status: { type: string, enum: [pending, succeeded, failed] }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        externalSubscriptionId: { type: string }
        targetMsisdn: { type: string }
        amountFils: { type: integer, format: int64 }
        feeFils: { type: integer, format: int64 }
        failureCode: { type: string }
        invoiceNumber: { type: string }
        cardBrand: { type: string }
        cardLast4: { type: string }
        orderStatus: { type: string, enum: [pending, completed, failed, needs_resolution] }
        originalReference: { type: string }
        refundReference: { type: string }
        createdAt: { type: string, format: date-time }
        fundedAt: { type: string, format: date-time }
        settledAt: { type: string, format: date-time }
    OrderResolution:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [completed, failed] }
    SettlementTotal:
      type: object
      description: >-
        Amounts include fees.
      required: [method, paymentCount, collectedFils, refundCount, refundedFils, netFils]
      properties:
        method: { $ref: '#/components/schemas/PaymentMethod' }
        paymentCount: { type: integer, format: int64 }
        collectedFils: { type: integer, format: int64 }
        refundCount: { type: integer, format: int64 }
        refundedFils: { type: integer, format: int64 }
        netFils: { type: integer, format: int64 }
    SettlementReport:
      type: object
      description: >-
        `totals` covers the whole day on every page. `transactions` is newest first.
      required: [totals, transactions]
      properties:
        totals:
          type: array
          items: { $ref: '#/components/schemas/SettlementTotal' }
        transactions:
          type: array
          items: { $ref: '#/components/schemas/Transaction' }
        nextCursor: { type: string }
