# Added to the config in docs/alerts.md by test/support/push-test.ts.
jobs:
  - name: send-invoices
    command: echo 'ledger is locked' >&2; exit 3
    schedule: 0 3 30 2 *
dags:
  - name: import-orders
    tasks:
      - id: transform
        command: echo 'no such column' >&2; exit 4
        onFailure:
          report:
            push:
              enabled: true
  - name: deploy-site
    tasks:
      - id: release-gate
        type: approval
      - id: publish
        command: echo published
        dependsOn:
          - release-gate
