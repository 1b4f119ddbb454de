import { findWidgetState, type WidgetTimeline } from '@Domain/widgetSnapshot';

export function getWidgetContent<Content>(timeline: WidgetTimeline<Content>, date = '2027-01-09') {
  const state = findWidgetState(timeline, date);
  if (state && 'content' in state) return state.content;
  throw new Error(`Expected content on ${date}, received ${JSON.stringify(state)}`);
}

export function getWidgetMessageTitle(timeline: WidgetTimeline<unknown>, date = '2027-01-09') {
  const state = findWidgetState(timeline, date);
  if (state && 'message' in state) return state.message.title;
  throw new Error(`Expected a message on ${date}, received ${JSON.stringify(state)}`);
}
