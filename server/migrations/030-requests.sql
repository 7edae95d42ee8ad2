create table repeatable_write (
  actor_id uuid not null,
  key text not null,
  request_hash text not null,
  answer text,
  created_at timestamptz not null,
  primary key (actor_id, key)
);

alter table repeatable_write enable row level security;
create policy own on repeatable_write to iol_member, iol_supplier using (actor_id = acting_user());
grant select, insert, update (answer) on repeatable_write to iol_member, iol_supplier;

-- Lets a command queue a job in its own transaction without any right to read the queue.
-- Retries slow down to one in six hours, so these attempts outlast any outage.
create function queue_job(task text, payload json) returns void
language plpgsql security definer set search_path = pg_catalog, pg_temp as $$
begin
  perform graphile_worker.add_job(task, payload, max_attempts => 1000);
end $$;
revoke execute on function queue_job from public;
grant execute on function queue_job to iol_member, iol_supplier;
