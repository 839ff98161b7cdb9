// TODO(oncall): implement.

export type NotificationService = object;
