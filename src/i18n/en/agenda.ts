export const agenda = {
  tab: 'Agenda',
  timelineTab: 'Timeline',
  sections: { overdue: 'Overdue', today: 'Today', upcoming: 'Next 7 days' },
  endsOnHoliday: '(holiday)',
  emptyTitle: 'Nothing planned for the next 7 days',
  emptyMessage: 'Tasks from all your projects appear here when their dates come near.',
};
