// TODO(insights): implement.

export type WidgetService = object;
