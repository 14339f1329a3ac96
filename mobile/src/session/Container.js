export const Container = ({ children }) => children;
