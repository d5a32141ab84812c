import { type Settings, settingsSchema } from './schemas';

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** Keeps the settings value, which is not paged, far below the 2 MB that Android can read. */
const MAX_EXPANDED_TASK_COUNT = 25_000;

export function createDefaultSettings({ languageCode, regionCode }: DeviceLocale): Settings {
  return {
    language: languageCode === 'ja' ? 'ja' : 'en',
    ganttScale: 'day',
    expandedTaskIds: [],
    showJapaneseHolidays: languageCode === 'ja' || regionCode === 'JP',
  };
}

/** Each missing or invalid field of `value` takes its default. */
export function parseSettings(value: unknown, defaults: Settings): Settings {
  const { shape } = settingsSchema;
  return settingsSchema
    .extend({
      language: shape.language.catch(defaults.language),
      ganttScale: shape.ganttScale.catch(defaults.ganttScale),
      expandedTaskIds: shape.expandedTaskIds.catch(defaults.expandedTaskIds),
      showJapaneseHolidays: shape.showJapaneseHolidays.catch(defaults.showJapaneseHolidays),
    })
    .catch(defaults)
    .parse(value);
}

export function expandTasks(settings: Settings, taskIds: readonly string[]): Settings {
  const expandedTaskIds = [...new Set([...settings.expandedTaskIds, ...taskIds])];
  if (expandedTaskIds.length === settings.expandedTaskIds.length) return settings;
  return { ...settings, expandedTaskIds: expandedTaskIds.slice(-MAX_EXPANDED_TASK_COUNT) };
}

export function collapseTasks(settings: Settings, taskIds: readonly string[]): Settings {
  if (taskIds.length === 0) return settings;
  const collapsedIds = new Set(taskIds);
  const expandedTaskIds = settings.expandedTaskIds.filter((taskId) => !collapsedIds.has(taskId));
  return expandedTaskIds.length === settings.expandedTaskIds.length ? settings : { ...settings, expandedTaskIds };
}
