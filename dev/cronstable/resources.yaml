jobs:
  # Runs until the test creates the file, or until the daemon's directory is deleted.
  - name: reindex
    command: while [ -e cronstable.yaml ] && [ ! -e finished ]; do sleep 0.1; done
    schedule: 0 3 30 2 *
    monitorResources:
      interval: 0.5
  - name: rotate-logs
    command: 'true'
    schedule: 0 3 30 2 *
