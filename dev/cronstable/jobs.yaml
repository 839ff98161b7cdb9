# Every job is scheduled for a distant year, so that only a test starts it.
defaults:
  captureStdout: true
  captureStderr: true

jobs:
  - name: send-invoices
    schedule: '0 3 1 1 * 2099'
    command: |
      echo "$(date -u +%FT%TZ) connecting"
      if [ -e database-up ]; then echo "sent 12 invoices"; exit 0; fi
      echo "ERROR: connection refused (db:5432)" >&2
      exit 3

  # Prints each step once a file of its name exists, or after a minute.
  - name: stepper
    schedule: '0 3 1 1 * 2099'
    concurrencyPolicy: Forbid
    command: |
      echo "step one"
      for step in two three; do
        for attempt in $(seq 600); do [ -e "$step" ] && break; sleep 0.1; done
        echo "step $step"
      done

  - name: huge-line
    schedule: '0 3 1 1 * 2099'
    command: |
      echo before
      head -c 10000000 /dev/zero | tr '\0' x
      printf '\nafter\n'

  - name: times-out
    schedule: '0 3 1 1 * 2099'
    executionTimeout: 1
    command: sleep 30

  - name: killed
    schedule: '0 3 1 1 * 2099'
    command: kill -9 $$

  - name: 'reports/100% 日本語'
    schedule: '0 3 1 1 * 2099'
    command: echo "deprecated flag" >&2

  # Each instance takes the next number, and exits with it once the file stop-<number> exists.
  - name: overlapping
    schedule: '0 3 1 1 * 2099'
    command: |
      echo >> instances
      number=$(( $(wc -l < instances) ))
      echo "instance $number"
      for attempt in $(seq 600); do [ -e "stop-$number" ] && break; sleep 0.1; done
      exit "$number"
