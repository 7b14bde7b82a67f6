-- rate-limiter-flexible defines these columns and their order. expire is a Unix time in milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
