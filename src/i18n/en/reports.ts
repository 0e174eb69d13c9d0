export const reports = {
  reports: 'Reports',
};
