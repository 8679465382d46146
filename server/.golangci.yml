version: "2"

run:
  build-tags: [integration]

formatters:
  enable: [gofmt, goimports, golines]
  settings:
    goimports:
      local-prefixes: [ensigo/server]
    golines:
      max-len: 130
      reformat-tags: false

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - godox
    - modernize
    - nilerr
    - nolintlint
    - revive
    - rowserrcheck
    - testifylint
    - unconvert
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
    rules:
      # The contract documents each handler.
      - path: internal/httpapi/
        text: exported method Server\.
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    revive:
      enable-default-rules: true
      rules:
        - name: file-length-limit
          arguments: [{ max: 300 }]
    testifylint:
      disable: [require-error]
    depguard:
      rules:
        production-has-no-fakes:
          files: ["!$test", "!**/server/dev/**", "!**/server/bench/**", "!**/server/test/**", "!**/internal/**test/**"]
          deny:
            - { pkg: ensigo/server/dev, desc: fakes and demo data stay out of the production binary }
            - { pkg: ensigo/server/internal/adapter/disk, desc: the disk store is for dev and tests }
            - { pkg: github.com/stretchr/testify, desc: test helpers belong in a package named *test }
        only-jobs-knows-the-queue:
          files: ["!**/internal/jobs/**"]
          deny:
            - { pkg: github.com/hibiken/asynq, desc: use package task }
        entry-points-choose-adapters:
          files: ["**/internal/**", "!$test", "!**/internal/adapter/**", "!**/internal/**test/**"]
          deny:
            - { pkg: ensigo/server/internal/adapter, desc: declare a gateway interface instead }
        transport-is-below-app:
          files: ["**/internal/{httpapi,realtime,jobs}/*.go", "!$test"]
          deny:
            - { pkg: ensigo/server/internal/app$, desc: package app imports the transport }
        domains-know-no-transport:
          files: ["**/internal/**", "!$test", "!**/internal/{app,contract,httpapi,realtime,jobs}/*.go", "!**/internal/**test/**"]
          deny:
            - { pkg: ensigo/server/internal/app$, desc: a domain or adapter imports no wiring }
            - { pkg: ensigo/server/internal/config, desc: a domain or adapter takes plain options }
            - { pkg: ensigo/server/internal/contract, desc: a domain or adapter imports no transport }
            - { pkg: ensigo/server/internal/httpapi, desc: a domain or adapter imports no transport }
            - { pkg: ensigo/server/internal/jobs, desc: a domain or adapter imports no transport }
            - { pkg: ensigo/server/internal/realtime, desc: a domain or adapter imports no transport }
            - { pkg: github.com/gin-gonic/gin, desc: a domain or adapter imports no transport }
        # Each rule below keeps one domain out of the domains that precede it.
        before-account:
          files: ["**/internal/notification/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/account }]
        before-media:
          files: ["**/internal/{notification,account}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/media }]
        before-instructor:
          files: ["**/internal/{notification,account,media}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/instructor }]
        before-course:
          files: ["**/internal/{notification,account,media,instructor}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/course }]
        before-playback:
          files: ["**/internal/{notification,account,media,instructor,course}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/playback }]
        before-payment:
          files: ["**/internal/{notification,account,media,instructor,course,playback}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/payment }]
        before-payout:
          files: ["**/internal/{notification,account,media,instructor,course,playback,payment}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/payout }]
        before-purchase:
          files: ["**/internal/{notification,account,media,instructor,course,playback,payment,payout}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/purchase }]
        before-ledger:
          files: ["**/internal/{notification,account,media,instructor,course,playback,payment,payout,purchase}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/ledger }]
        before-question:
          files: ["**/internal/{notification,account,media,instructor,course,playback,payment,payout,purchase,ledger}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/question }]
        before-short:
          files: ["**/internal/{notification,account,media,instructor,course,playback,payment,payout,purchase,ledger,question}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/short }]
        before-review:
          files: ["**/internal/{notification,account,media,instructor,course,playback,payment,payout,purchase,ledger,question,short}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/review }]
        before-deletion:
          files: ["**/internal/{notification,account,media,instructor,course,playback,payment,payout,purchase,ledger,question,short,review}/*.go", "!$test"]
          deny: [{ pkg: ensigo/server/internal/deletion }]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
