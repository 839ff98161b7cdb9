import type { DaemonScript } from './scripts';
import { simulateJob } from './simulate-job';
import { simulateWorkflow } from './simulate-workflow';
import type { ClusterModel, DaemonModel } from '../model/daemon';

function simulateCluster({ nodeName, peerNames }: DaemonScript): ClusterModel {
  return {
    leaderName: nodeName,
    hasFleet: true,
    isTruncated: false,
    conflictNames: [],
    peers: peerNames.map((name) => ({
      name,
      state: 'online',
      listRuns: (job, now) => (job.clusterPolicy === 'EveryNode' ? job.listRuns(now, 2) : []),
    })),
  };
}

/** The daemon's state is a function of `script`, `origin` and the current time alone. */
export function simulateDaemon(script: DaemonScript, origin: number): DaemonModel {
  return {
    nodeName: script.nodeName,
    hasExtras: script.hasExtras,
    hasStateStore: true,
    jobs: new Map(script.jobs.map((job) => [job.name, simulateJob(job, origin)])),
    workflows: new Map(script.workflows.map((item) => [item.name, simulateWorkflow(item, origin)])),
    cluster: script.peerNames.length > 0 ? simulateCluster(script) : null,
    getTime: () => Date.now(),
  };
}
