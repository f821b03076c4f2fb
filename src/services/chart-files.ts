import { Directory, File } from 'expo-file-system';

import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { chartsFolder, removeFolder, sharedFolder } from '@/services/folders';
import type { ChartFiles } from '@/services/types';

function folderOf(flightId: string): Directory {
  return new Directory(chartsFolder(), flightId);
}

// The version is in the name, so a download that fails never touches the copy that the pilot has.
function fileOf(chart: ChartDoc): File {
  return new File(folderOf(chart.flightId), `${chart.id}.${chart.version}.${chart.format}`);
}

export const chartFiles: ChartFiles = {
  has(chart) {
    const file = fileOf(chart);
    return file.exists && file.size === chart.sizeBytes;
  },

  // A write can stop half way, but a move within one folder is a rename on both systems.
  async save(chart, bytes) {
    const folder = folderOf(chart.flightId);
    folder.create({ intermediates: true, idempotent: true });
    const unfinished = new File(folder, 'unfinished');
    unfinished.write(bytes);
    unfinished.moveSync(fileOf(chart), { overwrite: true });
  },

  read: (chart) => fileOf(chart).bytes(),

  uriOf: (chart) => fileOf(chart).uri,

  keepOnly(flightId, charts) {
    const folder = folderOf(flightId);
    if (!folder.exists) return;
    // By name, because iOS can list a file under /private/var that was written under /var.
    const keptNames = new Set(charts.map((chart) => fileOf(chart).name));
    for (const file of folder.list()) {
      if (!keptNames.has(file.name)) file.delete();
    }
  },

  // A shared briefing holds the charts too.
  clear() {
    removeFolder(chartsFolder());
    removeFolder(sharedFolder());
  },
};
