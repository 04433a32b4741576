import calendar from '@iconify-icons/mdi/calendar-month-outline';
import { lazy } from 'react';
import { useUnreadSubjects } from '../../hooks/useNotices';

export const appointments = {
  label: 'Appointments',
  icon: calendar,
  useCount: () => useUnreadSubjects('/appointments').size,
  list: {
    path: 'appointments',
    title: 'Appointments',
    component: lazy(() => import('../../screens/appointments/AppointmentsScreen')),
  },
  whenNothingIsOpen: {
    title: 'Choose an appointment',
    hint: 'Its details and payment appear here.',
  },
  screens: [
    {
      path: 'appointments/:id',
      title: 'Appointment',
      component: lazy(() => import('../../screens/appointments/AppointmentScreen')),
    },
  ],
};
