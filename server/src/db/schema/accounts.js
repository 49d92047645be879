// Phone numbers, addresses and codes are kept only as keyed hashes. Instants are epoch milliseconds.
import { bigint, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

const instant = (name) => bigint(name, { mode: 'number' }).notNull();

/** One row, made on the first start. Every key is derived from it. */
export const accountSecret = pgTable('account_secret', {
  id: integer('id').primaryKey(),
  secret: text('secret').notNull(),
});

/** The list is in the account's own row, so one statement checks, replaces or deletes it all. */
export const accounts = pgTable('accounts', {
  id: text('id').primaryKey(),
  phoneHash: text('phone_hash').notNull().unique(),
  stars: jsonb('stars').notNull().default([]),
  revision: integer('revision').notNull().default(0),
  // `{id, applied}`: each device's highest outbox number, the latest writer first.
  devices: jsonb('devices').notNull().default([]),
  // New with each restore from a backup.
  restoreMark: text('restore_mark'),
});

/**
 * Sessions that were signed out, each kept until the last of its tokens has expired. A deleted
 * account leaves a row here too, so that a restore does not bring it back.
 */
export const endedSessions = pgTable(
  'ended_sessions',
  { id: text('id').primaryKey(), expiresAt: instant('expires_at') },
  (table) => [index('ended_sessions_expiry').on(table.expiresAt)],
);

/** A number has several codes only while it is not known whether the latest was delivered. */
export const signInCodes = pgTable('sign_in_codes', {
  phoneHash: text('phone_hash').notNull(),
  codeHash: text('code_hash').primaryKey(),
  expiresAt: instant('expires_at'),
});

export const signInCounts = pgTable(
  'sign_in_counts',
  {
    key: text('key').primaryKey(),
    count: integer('count').notNull(),
    expiresAt: instant('expires_at'),
  },
  (table) => [index('sign_in_counts_expiry').on(table.expiresAt)],
);
