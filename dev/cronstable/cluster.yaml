# test/support/real-cluster.ts adds each node's name, address, peers and certificate.
cluster:
  electLeader: true
  interval: 1
  observability:
    shareNodeStats: true
jobs:
  - name: send-invoices
    command: echo 'ledger is locked' >&2; exit 3
    schedule: 0 3 30 2 *
    clusterPolicy: Leader
  - name: rotate-logs
    command: 'true'
    schedule: 0 3 30 2 *
    clusterPolicy: EveryNode
