import express from 'express';

export const readJson = express.json({ limit: '1mb' });
