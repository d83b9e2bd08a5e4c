CREATE TABLE rate_quotes (
  code text NOT NULL,
  at timestamptz NOT NULL,
  -- Up to 15 digits pass through a JSON number unchanged.
  buy_vnd numeric(14, 4) NOT NULL CHECK (buy_vnd > 0),
  sell_vnd numeric(14, 4) NOT NULL,
  PRIMARY KEY (code, at),
  CHECK (sell_vnd >= buy_vnd)
);
