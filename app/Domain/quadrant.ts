import type { Task } from './list';

export const QUADRANTS = ['urgentImportant', 'important', 'urgent', 'neither'] as const;

export type Quadrant = (typeof QUADRANTS)[number];

const QUADRANT_FLAGS: Record<Quadrant, Pick<Task, 'urgent' | 'important'>> = {
  urgentImportant: { urgent: true, important: true },
  important: { urgent: false, important: true },
  urgent: { urgent: true, important: false },
  neither: { urgent: false, important: false },
};

export function getQuadrant(task: Task): Quadrant {
  if (task.urgent) return task.important ? 'urgentImportant' : 'urgent';
  return task.important ? 'important' : 'neither';
}

export function setQuadrant(task: Task, quadrant: Quadrant): Task {
  return getQuadrant(task) === quadrant ? task : { ...task, ...QUADRANT_FLAGS[quadrant] };
}
