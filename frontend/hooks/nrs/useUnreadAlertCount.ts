import { useAppSelector } from '../useAppStore';

export const useUnreadAlertCount = () =>
  useAppSelector(({ nrs }) => nrs.alerts.filter(({ read }) => !read).length);
