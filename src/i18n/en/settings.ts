import { formatCount } from '@/i18n/numbers';

export const settings = {
  title: 'Settings',
  language: 'Language',
  calendar: 'Calendar',
  showJapaneseHolidays: 'Show Japanese holidays',
  holidaysHint: 'Marks public holidays in the chart, the calendar and task dates.',
  storage: 'Storage',
  attachments: 'Attachments',
  fileCount: (count: number) => formatCount(count, 'file'),
  deleteAllData: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage: 'Every project, task and attachment will be deleted from this device. This cannot be undone.',
  confirmationWord: 'delete',
  confirmationLabel: (word: string) => `Type “${word}” to confirm`,
  allDataDeleted: 'All data was deleted',
  privacy: 'Privacy',
  privacyStatement: 'All data stays on this device.',
  privacyDetails:
    'Nidan collects nothing and never connects to the internet. There is no cloud backup, so removing the app also removes its data.',
  version: (version: string) => `Nidan version ${version}`,
};
