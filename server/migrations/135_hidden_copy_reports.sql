ALTER TYPE report_reason ADD VALUE 'hidden_copy';
