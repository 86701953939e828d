version: "2"

run:
  build-tags: [realdata]
  allow-serial-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gocyclo
    - modernize
    - nilerr
    - revive
    - testifylint
    - unconvert
    - unparam
    - usetesting
  settings:
    gocyclo:
      min-complexity: 15
    testifylint:
      disable: [float-compare, require-error]
    depguard:
      rules:
        domain:
          files: ["**/internal/catalogue/*.go", "!$test"]
          deny:
            - pkg: siram
              desc: the domain package imports no other package of this module
        release:
          files: ["**/server/cmd/**", "**/server/internal/**"]
          deny:
            - pkg: siram/dev
              desc: the release builds with dev/ deleted
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [siram]
