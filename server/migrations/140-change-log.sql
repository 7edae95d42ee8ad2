create type change_author as enum ('person', 'token', 'command');

-- Names are copied, so that an entry reads as it did on the day.
create table change_log (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  actor_id uuid not null,
  actor_name text not null,
  by change_author not null,
  action text not null, -- A route's name.
  client_ids uuid[] not null,
  subjects jsonb not null,
  details jsonb not null
);
create index on change_log (at);
create index on change_log (action, id);
create index on change_log using gin (client_ids);
create index change_search on change_log
  using gin (plain_text(actor_name || jsonb_path_query_array(subjects, '$[*].name')::text) gin_trgm_ops);
grant select, insert on change_log to iol_supplier;
create trigger append_only before update or delete or truncate on change_log execute function refuse_change();
