import multer from 'multer';
import { FILE_TOO_LARGE, MAX_UPLOAD_BYTES } from '../../common/limits.js';
import { badField, tooLarge } from '../utils/errors.js';

const readUpload = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

/** Reads the multipart field `file` into `req.file`. */
export function oneFile(req, res, next) {
  readUpload(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE')
      next(tooLarge(FILE_TOO_LARGE, { fields: { file: FILE_TOO_LARGE } }));
    else if (error || !req.file)
      next(badField('file', 'Send one file, in a form field named "file".'));
    else next();
  });
}
