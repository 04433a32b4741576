import calendar from '@iconify-icons/mdi/calendar-month-outline';
import { useUnreadSubjects } from '../../hooks/useNotices';
import { deferred } from '../../screens/deferred';

export const appointments = {
  label: 'Appointments',
  icon: calendar,
  useCount: () => useUnreadSubjects('/appointments').size,
  list: {
    path: 'appointments',
    title: 'Appointments',
    component: deferred('AppointmentsScreen'),
  },
  whenNothingIsOpen: {
    title: 'Choose an appointment',
    hint: 'Its details and payment appear here.',
  },
  screens: [
    {
      path: 'appointments/:id',
      title: 'Appointment',
      component: deferred('AppointmentScreen'),
    },
  ],
};
