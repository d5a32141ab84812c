export const outline = { title: 'Paste outline' };
