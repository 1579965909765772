import {appendFile, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type {FileDescription, OutgoingFile} from '../../types';
import {makeTemporaryFolder, removeFolder} from './temporaryFolders';

// Both would ask for a permission.
const EXCLUDED_ACTIVITIES = [
  'com.apple.UIKit.activity.AssignToContact',
  'com.apple.UIKit.activity.SaveToCameraRoll',
];

export async function createFile({
  name,
  mimeType,
  encoding,
}: FileDescription): Promise<OutgoingFile> {
  const folder = await makeTemporaryFolder();
  const path = `${folder}/${name.replace(/[\\/:*?"<>|]/g, '-')}`;
  await writeFile(path, '');
  return {
    append: content => appendFile(path, content, encoding),
    share: async () => {
      await Share.open({
        url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
        type: mimeType,
        failOnCancel: false,
        excludedActivityTypes: EXCLUDED_ACTIVITIES,
      });
    },
    discard: () => removeFolder(folder),
  };
}
