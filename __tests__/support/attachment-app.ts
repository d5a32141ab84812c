import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { launchProject, press, restartApp } from './app';
import { createPlan } from './plans';

const PROJECT_CARD_NAME = /^Kitchen renovation, /;
const TASK_ROW_NAME = /^Demolition, /;

/** Launches the app and opens the task "Demolition" of the project "Kitchen renovation". */
export async function launchTask() {
  const services = await launchProject(createPlan([{ title: 'Demolition' }]));
  await press(TASK_ROW_NAME);
  return services;
}

export async function restartAndOpenTask(services) {
  await restartApp(services);
  await press(PROJECT_CARD_NAME);
  await press(TASK_ROW_NAME);
}

export async function attachImages(services, ...files) {
  services.imagePicker.selection = files;
  await press('Add image');
}

export async function attachPdfs(services, ...files) {
  services.documentPicker.selection = files;
  await press('Add PDF');
}

/** Returns the bytes of the file that the image viewer shows under `fileName`. */
export function readViewedImage(fileName) {
  return readFileSync(fileURLToPath(screen.getByLabelText(fileName).props.source[0].uri));
}
