import { z } from 'zod';

import type { TaskDates } from './dates';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_DATE,
  MAX_DESCRIPTION_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  MIN_DATE,
} from './limits';
import { countCharacters } from './text';

export const TASK_STATUSES = ['notStarted', 'inProgress', 'completed'] as const;
export const LANGUAGES = ['ja', 'en'] as const;

/** The issue messages of the fields that a user edits. Forms translate them. */
export type FieldErrorCode = 'required' | 'tooLong' | 'dateOutOfRange' | 'endBeforeStart';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength, 'tooLong');
}

function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).regex(/\S/, 'required');
}

function isDateOrderValid({ startDate, endDate }: TaskDates): boolean {
  return startDate === null || endDate === null || startDate <= endDate;
}

const DATE_ORDER_ISSUE = { path: ['endDate'], message: 'endBeforeStart' };

const idSchema = z.guid();
const timestampSchema = z.iso.datetime();
const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE && date <= MAX_DATE, 'dateOutOfRange');

export const projectFieldsSchema = z.object({
  name: createNameSchema(MAX_PROJECT_NAME_LENGTH),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).optional(),
});

export const projectSchema = z.object({
  id: idSchema,
  ...projectFieldsSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const taskFieldsSchema = z
  .object({
    title: createNameSchema(MAX_TASK_TITLE_LENGTH),
    status: z.enum(TASK_STATUSES),
    startDate: dateSchema.nullable(),
    endDate: dateSchema.nullable(),
    memo: createTextSchema(MAX_MEMO_LENGTH),
  })
  .refine(isDateOrderValid, DATE_ORDER_ISSUE);

export const taskSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    parentId: idSchema.nullable(),
    ...taskFieldsSchema.shape,
    sortIndex: z.int(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(isDateOrderValid, DATE_ORDER_ISSUE);

/** Unsaved edits, which need not be within the limits yet. */
export const taskDraftSchema = z.object({
  taskId: idSchema,
  edits: z
    .object({
      title: z.string(),
      status: z.enum(TASK_STATUSES),
      startDate: z.iso.date().nullable(),
      endDate: z.iso.date().nullable(),
      memo: z.string(),
    })
    .partial(),
});

export const attachmentSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  kind: z.enum(['image', 'pdf']),
  fileName: z.string().min(1),
  /** Relative to the documents directory, whose absolute path can change when the app is updated. */
  localUri: z.string().regex(/^attachments\/[\w-]+\.\w+$/),
  mimeType: z.string().min(1),
  sizeBytes: z.int().positive().max(MAX_ATTACHMENT_BYTES),
  width: z.int().positive().optional(),
  height: z.int().positive().optional(),
  createdAt: timestampSchema,
});

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  ganttScale: z.enum(['day', 'week']),
  expandedTaskIds: z.array(idSchema),
  showJapaneseHolidays: z.boolean(),
});

export type Project = z.infer<typeof projectSchema>;
export type ProjectFields = z.infer<typeof projectFieldsSchema>;
export type TaskDraft = z.infer<typeof taskDraftSchema>;
export type Task = z.infer<typeof taskSchema>;
export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type TaskStatus = Task['status'];
export type Attachment = z.infer<typeof attachmentSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Language = Settings['language'];

export type FieldErrors<Fields> = Partial<Record<keyof Fields, FieldErrorCode>>;

/** Returns the error of each invalid field, or null if `fields` is valid. */
export function findFieldErrors<Fields>(schema: z.ZodType<Fields>, fields: Fields): FieldErrors<Fields> | null {
  const { error } = schema.safeParse(fields);
  return error ? Object.fromEntries(error.issues.map((issue) => [issue.path[0], issue.message])) : null;
}
