async function openSettings(app) {
  await app.launchSample();
  await app.press(app.strings.projects.settings);
}

export const SETTINGS_SCENES = {
  settings: openSettings,
  async 'settings-delete-all'(app) {
    await openSettings(app);
    await app.press(app.strings.settings.deleteAllData);
  },
};
