# Tasks run in the daemon's temporary directory, where tests create the marker files.
defaults:
  captureStdout: true
dags:
  - name: deploy
    tasks:
      - id: build
        command: echo built
      - id: release-gate
        type: approval
        dependsOn:
          - build
      - id: publish
        command: echo published
        dependsOn:
          - release-gate

  - name: optional-review
    tasks:
      - id: review
        type: approval
        onReject: skip
      - id: finish
        command: exit 3
        triggerRule: all_done
        dependsOn:
          - review

  - name: orders
    tasks:
      - id: extract
        command: echo extracted >> extract.log
      - id: transform
        command: test -f repaired || exit 4
        retries: 1
        retryDelaySeconds: 0
        dependsOn:
          - extract
      - id: load
        command: echo loaded
        dependsOn:
          - transform

  - name: regions
    tasks:
      - id: list-regions
        command: echo '["eu","us"]' | cronstable xcom push --key items
      - id: copy
        command: |
          echo "copying region $CRONSTABLE_DAG_MAP_INDEX"
          while [ -f cronstable.yaml ] && [ ! -f released ]; do sleep 0.2; done
          echo "copied region $CRONSTABLE_DAG_MAP_INDEX"
        expand:
          fromTask: list-regions
          key: items
        dependsOn:
          - list-regions
