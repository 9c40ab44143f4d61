export { ReminderPrompt } from './components/ReminderPrompt';
export { ReminderScheduler } from './components/ReminderScheduler';
export { TodaySection } from './components/TodaySection';
