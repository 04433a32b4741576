export const openCall = (appointmentId) => window.location.assign(`/calls/${appointmentId}`);
