version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/postgres/queries
    gen:
      go:
        package: postgres
        out: internal/postgres
        sql_package: pgx/v5
        emit_pointers_for_null_types: true
        omit_sqlc_version: true
        query_parameter_limit: 3
        initialisms: [id, url, mb, sms, pdf, faq]
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: date, go_type: time.Time }
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
