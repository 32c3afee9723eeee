version: '2'
run:
  build-tags: [bench, faults, integration]
  allow-parallel-runners: true
linters:
  enable: [bodyclose, depguard, errorlint, gocritic, nilerr, revive, unconvert, usetesting]
  exclusions:
    presets: [std-error-handling]
    rules:
      # The OpenAPI documents describe the handlers.
      - { path: internal/(httpapi|operatorapi)/, text: 'exported method Handlers' }
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/internal/**', '**/server/cmd/**', '!$test']
          deny:
            - { pkg: sila/server/dev, desc: production code does not import dev }
        services:
          files:
            - '**/server/internal/**'
            - '!**/internal/{app,httpapi,operatorapi,httpserver,jobs}/**'
            - '!$test'
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: services know nothing of HTTP }
            - { pkg: sila/server/api, desc: services know nothing of HTTP }
            - { pkg: sila/server/internal/http, desc: services know nothing of HTTP }
            - { pkg: sila/server/internal/jobs, desc: services enqueue through the outbox }
        payment:
          files: ['**/internal/{payment,provisioning,ledger,notification,outbox}/**', '!$test']
          deny:
            - { pkg: sila/server/internal/gift, desc: this package is a higher layer }
            - { pkg: sila/server/internal/invoice, desc: this package is a higher layer }
            - { pkg: sila/server/internal/line, desc: this package is a higher layer }
formatters:
  enable: [goimports]
  settings:
    goimports: { local-prefixes: [sila/server] }
