defaults:
  captureStdout: true

jobs:
  # Prints its second line once a test creates the file `continue`, and then keeps running.
  - name: sync-files
    schedule: '0 3 1 1 * 2099'
    command: |
      echo "first line"
      for attempt in $(seq 600); do [ -e continue ] && break; sleep 0.1; done
      echo "second line"
      for attempt in $(seq 600); do [ -e continue ] || break; sleep 0.1; done

  - name: send-report
    schedule: '0 3 1 1 * 2099'
    command: exit 3

dags:
  - name: deploy
    tasks:
      - id: release-gate
        type: approval
