# One job that fails when started by hand. The test adds the `push` section.
jobs:
  - name: export-invoices
    command: echo 'ledger is locked' >&2; exit 3
    schedule: '0 0 1 1 *'
    onFailure:
      report:
        push:
          enabled: true
