export { TasksSection } from './components/TasksSection';
export { useToggleTask } from './useToggleTask';
export { useAddTaskAction } from './useAddTaskAction';
