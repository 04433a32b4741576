import multer from 'multer';
import { FILE_TOO_LARGE, MAX_UPLOAD_BYTES } from '../../common/limits.js';
import { badField, tooLarge } from '../utils/errors.js';
import { joinInTurns } from '../utils/turns.js';

const storage = {
  _handleFile(req, { stream }, done) {
    const mostBytes = Math.min(req.get('Content-Length') ?? Infinity, MAX_UPLOAD_BYTES + 1);
    joinInTurns(stream, mostBytes).then((buffer) => done(null, { buffer }), done);
  },
  _removeFile: (req, file, done) => done(null),
};

const readUpload = multer({
  storage,
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

/** Reads the multipart field `file` into `req.file`. */
export function oneFile(req, res, next) {
  readUpload(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') next(tooLarge(FILE_TOO_LARGE, { field: 'file' }));
    else if (error || !req.file)
      next(badField('file', 'Send one file, in a form field named "file".'));
    else next();
  });
}
