import { Router } from 'express';
import account from './account.js';
import appointments from './appointments.js';
import assistant from './assistant.js';
import auth from './auth.js';
import calendars from './calendars.js';
import community from './community.js';
import citeCheck from './citeCheck.js';
import directory from './directory.js';
import documents from './documents.js';
import health from './health.js';
import library from './library.js';
import messages from './messages.js';
import moderation from './moderation.js';
import notices from './notices.js';
import practice from './practice.js';
import verification from './verification.js';

const router = Router();

router.use(health);
router.use(auth);
router.use(account);
router.use(practice);
router.use(directory);
router.use(appointments);
router.use(messages);
router.use(calendars);
router.use(notices);
router.use(verification);
router.use(moderation);
router.use(assistant);
router.use(citeCheck);
router.use(documents);
router.use(community);
router.use(library);

export default router;
