import { defineStrings } from '@midwatch/ui';

export const t = defineStrings('storage', {
  title: 'Storage',
  bucketCount_one: '{{total}} bucket',
  bucketCount_other: '{{total}} buckets',
  disabled: 'Disabled',
  noBuckets: 'No buckets',
  noBucketsDetail: 'Create one in the Appwrite console, then refresh.',
  fileCount_one: '{{total}} file',
  fileCount_other: '{{total}} files, newest first',
  fileDetail: '{{date}}, {{time}} · {{mimeType}}',
  unknownType: 'Unknown type',
  noFiles: 'No files',
  noFilesDetail: 'This bucket is empty. Refresh once something has been uploaded.',
});
