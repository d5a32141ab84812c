import type { Language, TaskStatus } from '@/domain/schemas';

/** Days are offsets from today. */
export type SampleTask = [title: string, startOffset?: number, endOffset?: number, status?: TaskStatus, memo?: string];

export interface SampleProject {
  name: string;
  description?: string;
  /** Each group is a parent task followed by its subtasks. */
  groups: SampleTask[][];
}

type LocalizedText = Record<Language, string>;

function createKitchenProject(language: Language): SampleProject {
  const selectTranslation = (en: string, ja: string): string => (({ en, ja }) satisfies LocalizedText)[language];
  const demolitionMemo = selectTranslation(
    'The skip arrives on Friday morning. Keep the old tap for the utility room.',
    '廃材コンテナは金曜の午前に到着。古い水栓は洗面所で再利用する。',
  );
  return {
    name: selectTranslation('Kitchen renovation', 'キッチンのリフォーム'),
    description: selectTranslation('Cabinets, worktop and new lighting', '収納、天板、照明を新しくする'),
    groups: [
      [
        [selectTranslation('Design', '設計')],
        [selectTranslation('Measure the room', '現地採寸'), -11, -10, 'completed'],
        [
          selectTranslation('Sketch layouts', 'レイアウト案の作成'),
          -9,
          -5,
          'completed',
          selectTranslation('Three options.', '3案を用意する。'),
        ],
        [selectTranslation('Approve final plan', '最終案の承認'), -3, -3, 'completed'],
      ],
      [
        [selectTranslation('Preparation', '準備')],
        [selectTranslation('Order cabinets', 'キャビネット発注'), -7, -2, 'completed'],
        [
          selectTranslation('Get electrician quotes', '電気工事の見積もり'),
          -4,
          -1,
          'inProgress',
          selectTranslation('Two so far.', '2社から回答あり。'),
        ],
        [selectTranslation('Empty the kitchen', 'キッチンの片付け'), -2, 0, 'completed'],
        [selectTranslation('Demolition', '解体工事'), 0, 8, 'inProgress', demolitionMemo],
      ],
      [
        [selectTranslation('Installation', '施工')],
        [selectTranslation('Plumbing and wiring', '配管・配線'), 6, 10],
        [selectTranslation('Fit cabinets', 'キャビネット取り付け'), 10, 14],
        [selectTranslation('Worktop and sink', '天板とシンク'), 15, 18],
        [selectTranslation('Tiling and paint', 'タイル・塗装'), 18, 22],
      ],
      [[selectTranslation('Housewarming dinner', 'お披露目の食事会')]],
    ],
  };
}

const OTHER_PROJECTS: SampleProject[] = [
  {
    name: '春の展示会 出展準備',
    description: 'ブース設計から当日の運営まで',
    groups: [
      [
        ['企画'],
        ['出展の申し込み', -25, -21, 'completed'],
        ['予算の確定', -20, -14, 'completed'],
        ['展示品の選定', -13, -6, 'completed'],
      ],
      [['制作'], ['ブースの図面', -5, 4, 'inProgress'], ['パンフレット', 3, 17], ['招待状の発送', 18, 20]],
      [['本番', 40, 42]],
    ],
  },
  {
    name: 'Portfolio site',
    description: 'Three case studies and a new home page',
    groups: [
      [
        ['Content'],
        ['Choose the projects', -2, -1, 'completed'],
        ['Write case studies', 5, 24],
        ['Photograph the work', 12, 16],
      ],
      [['Build'], ['Home page', 25, 38], ['Case study pages', 36, 52], ['Launch', 60, 60]],
    ],
  },
  {
    name: 'Master’s thesis',
    description: 'Submission in eight months',
    groups: [
      [
        ['Research'],
        ['Literature review', -240, -150, 'completed'],
        ['Interviews', -140, -40, 'completed'],
        ['Transcripts', -60, -6, 'inProgress'],
      ],
      [
        ['Writing'],
        ['Methods chapter', -20, 25, 'inProgress'],
        ['Results chapter', 26, 120],
        ['Final draft', 150, 240],
      ],
    ],
  },
  { name: 'Trip to Hokkaido', groups: [] },
];

export function listSampleProjects(language: Language): SampleProject[] {
  return [createKitchenProject(language), ...OTHER_PROJECTS];
}
