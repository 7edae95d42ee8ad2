export const changeLogHandlers = {};
