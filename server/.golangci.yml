version: '2'

linters:
  default: standard
  enable:
    - bidichk
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/server/dev/**', '!**/internal/testserver/**']
          deny:
            - pkg: octavo/server/dev
              desc: only development entry points and tests use fakes
            - pkg: octavo/server/internal/testserver
              desc: only tests use the test server
        features:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!**/internal/testserver/**']
          deny:
            - pkg: github.com/gofiber
              desc: only the HTTP layer imports Fiber
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - octavo/server
