export const shippingHandlers = {};
