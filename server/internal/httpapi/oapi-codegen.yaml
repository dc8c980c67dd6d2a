package: httpapi
output: server.gen.go
generate:
  fiber-v3-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
additional-imports:
  - package: octavo/server/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # These need the Fiber context, so router.go registers them.
  exclude-operation-ids: [uploadPhoto, getPhoto, openEventSocket]
