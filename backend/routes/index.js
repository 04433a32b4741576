import { Router } from 'express';
import { readJson } from '../middleware/json.js';
import account from './account.js';
import appointments from './appointments.js';
import assistant from './assistant.js';
import auth from './auth.js';
import calendars from './calendars.js';
import calls from './calls.js';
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

// These read their own bodies, since a queued request's is left unread until its turn.
router.use(assistant);
router.use(citeCheck);
router.use(documents);
router.use(library);

router.use(readJson);
router.use(health);
router.use(auth);
router.use(account);
router.use(practice);
router.use(directory);
router.use(appointments);
router.use(messages);
router.use(calendars);
router.use(calls);
router.use(notices);
router.use(verification);
router.use(moderation);
router.use(community);

export default router;
