version: '2'
run:
  build-tags: [bench, faults, integration, nomsgpack]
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
        # Each rule keeps one layer of docs/architecture.md from the packages below it.
        entry-points:
          files:
            - '**/server/internal/**'
            - '!**/internal/app/**'
            - '!**/internal/{httpapi,operatorapi,httpserver,importer,jobs}/**'
            - '!$test'
          deny:
            - { pkg: github.com/gin-gonic/gin }
            - { pkg: sila/server/api }
            - { pkg: sila/server/internal/httpapi$ }
            - { pkg: sila/server/internal/operatorapi$ }
            - { pkg: sila/server/internal/httpserver$ }
            - { pkg: sila/server/internal/importer$ }
            - { pkg: sila/server/internal/jobs$ }
        features:
          files:
            - '**/server/internal/**'
            - '!**/internal/app/**'
            - '!**/internal/{httpapi,operatorapi,httpserver,importer,jobs}/**'
            - '!**/internal/{account,catalog,gift,home,invoice,lineservice,renewal,reporting,shortcut,usage}/**'
            - '!$test'
          deny:
            - { pkg: sila/server/internal/account$ }
            - { pkg: sila/server/internal/catalog$ }
            - { pkg: sila/server/internal/gift$ }
            - { pkg: sila/server/internal/home$ }
            - { pkg: sila/server/internal/invoice$ }
            - { pkg: sila/server/internal/lineservice$ }
            - { pkg: sila/server/internal/renewal$ }
            - { pkg: sila/server/internal/reporting$ }
            - { pkg: sila/server/internal/shortcut$ }
            - { pkg: sila/server/internal/usage$ }
        lines:
          files:
            - '**/server/internal/**'
            - '!**/internal/app/**'
            - '!**/internal/{httpapi,operatorapi,httpserver,importer,jobs}/**'
            - '!**/internal/{account,catalog,gift,home,invoice,lineservice,renewal,reporting,shortcut,usage}/**'
            - '!**/internal/{history,line}/**'
            - '!$test'
          deny:
            - { pkg: sila/server/internal/history$ }
            - { pkg: sila/server/internal/line$ }
        payments:
          files:
            - '**/server/internal/**'
            - '!**/internal/app/**'
            - '!**/internal/{httpapi,operatorapi,httpserver,importer,jobs}/**'
            - '!**/internal/{account,catalog,gift,home,invoice,lineservice,renewal,reporting,shortcut,usage}/**'
            - '!**/internal/{history,line}/**'
            - '!**/internal/{payment,provisioning}/**'
            - '!$test'
          deny:
            - { pkg: sila/server/internal/payment$ }
            - { pkg: sila/server/internal/provisioning$ }
        records:
          files:
            - '**/server/internal/**'
            - '!**/internal/app/**'
            - '!**/internal/{httpapi,operatorapi,httpserver,importer,jobs}/**'
            - '!**/internal/{account,catalog,gift,home,invoice,lineservice,renewal,reporting,shortcut,usage}/**'
            - '!**/internal/{history,line}/**'
            - '!**/internal/{payment,provisioning}/**'
            - '!**/internal/{ledger,notification}/**'
            - '!$test'
          deny:
            - { pkg: sila/server/internal/ledger$ }
            - { pkg: sila/server/internal/notification$ }
formatters:
  enable: [goimports]
  settings:
    goimports: { local-prefixes: [sila/server] }
