import { COLORS } from '@/constants/theme';

import { expect, test } from '../support/fake-daemon-test';
import { getJobRow } from '../support/job-navigation';
import { openServer } from '../support/navigation';
import { pairServer } from '../support/pairing';

function formatRgb(hexColor) {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

function getBadge(page, jobName, label) {
  return getJobRow(page, jobName).getByText(label, { exact: true });
}

test('out of contact, only problems keep their color', async ({ page, daemon }) => {
  daemon.failRun('backup-db');
  daemon.startRun('reindex');
  await pairServer(page, daemon);
  await openServer(page);
  const idleBadge = getBadge(page, 'send-invoices', 'Idle');
  await expect(idleBadge).toHaveCSS('color', formatRgb(COLORS.success));

  await daemon.stop();

  await expect(idleBadge).toHaveCSS('color', formatRgb(COLORS.muted));
  await expect(getBadge(page, 'reindex', 'Was running')).toHaveCSS(
    'color',
    formatRgb(COLORS.muted),
  );
  await expect(getBadge(page, 'backup-db', 'Failed')).toHaveCSS('color', formatRgb(COLORS.danger));
});
