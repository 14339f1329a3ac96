export const CompanyApps = () => null;
