# One job for each way that a run can start.
jobs:
  - { name: scheduled, command: 'true', schedule: '*/10 * * * * * *' }
  - { name: local-time, command: 'true', schedule: '*/10 * * * * * *', utc: false }
  - { name: on-start, command: 'true', schedule: '@reboot' }
  - { name: on-demand, command: 'true', schedule: '0 0 30 2 *' }
  - { name: by-api, command: 'true', schedule: '0 0 30 2 *' }
  - { name: slow, command: sleep 60, schedule: '0 0 30 2 *' }
  - name: retried
    command: test -e attempted || { touch attempted; exit 1; }
    # The daemon does not retry a manual start.
    schedule: '@reboot'
    onFailure:
      retry: { maximumRetries: 1, initialDelay: 1, maximumDelay: 1, backoffMultiplier: 1 }
