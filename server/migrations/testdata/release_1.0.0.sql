-- Rows that release 1.0.0 (migration 7) wrote for two users who have interacted in every way.
-- The triggers on profile_views and link_taps add the daily_counts rows.

INSERT INTO issued_short_ids (short_id) VALUES
    ('PFV8UQJA'),
    ('NZYV4JVR');

INSERT INTO users (id, auth_subject, email, short_id, display_name, search_name, bio, category, photo_file_name, discoverable, proposal_policy, theme, locale, time_zone, plan, pro_until, added_me_seen_at, created_at, suspended_at, deleted_at) VALUES
    ('f90be760-93d5-42a6-9af6-89e5962218bd', 'subject-ba26391b-33a6-45f6-8882-a39724159701', 'subject-ba26391b-33a6-45f6-8882-a39724159701@example.com', 'NZYV4JVR', 'Jonas', 'jonas', '', 'other', 'f37c7f2fa8929c759693c380-34WO3A5KWWHNX4OLSETDLUVE4X.jpg', true, 'everyone', 'system', 'en', 'UTC', 'pro', '2026-07-17 12:00:00+00', NULL, '2026-06-17 12:00:00+00', NULL, NULL),
    ('796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'subject-14f2d9f7-b1cc-40dc-a7cf-a3fd85a88db9', 'subject-14f2d9f7-b1cc-40dc-a7cf-a3fd85a88db9@example.com', 'PFV8UQJA', 'Maya', 'maya', '', 'other', '64dad21a614e719b9551d2dc-TSDAKRIDVHH5FGDSQT4BDZ75ZN.jpg', true, 'everyone', 'system', 'en', 'UTC', 'pro', '2026-07-17 12:00:00+00', NULL, '2026-06-17 12:00:00+00', NULL, NULL);

INSERT INTO opportunities (id, poster_id, kind, title, description, search_text, category, status, created_at) VALUES
    ('e9ae829d-f224-4240-9ced-2f4f51bde5af', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'hiring', 'Maya opportunity', 'Three days in Lisbon.', 'maya opportunity
three days in lisbon.', 'video_editor', 'open', '2026-06-17 12:00:00+00'),
    ('b3c47f12-1208-489f-8b64-56f1eefc1ee1', 'f90be760-93d5-42a6-9af6-89e5962218bd', 'hiring', 'Jonas opportunity', 'Three days in Lisbon.', 'jonas opportunity
three days in lisbon.', 'video_editor', 'open', '2026-06-17 12:00:00+00');

INSERT INTO applications (id, sequence_number, opportunity_id, applicant_id, message, search_text, status, review_note, viewed_at, created_at) OVERRIDING SYSTEM VALUE VALUES
    ('a6e5eddc-291c-4f77-b0db-81bd7ec825df', 2, 'e9ae829d-f224-4240-9ced-2f4f51bde5af', 'f90be760-93d5-42a6-9af6-89e5962218bd', 'Jonas application', 'jonas application', 'submitted', 'Maya review note', '2026-06-17 12:00:00+00', '2026-06-17 12:00:00+00'),
    ('86d819d3-426c-4bc8-952c-fa7588055a2f', 1, 'b3c47f12-1208-489f-8b64-56f1eefc1ee1', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'Maya application', 'maya application', 'submitted', 'Jonas review note', '2026-06-17 12:00:00+00', '2026-06-17 12:00:00+00');

INSERT INTO blocks (blocker_id, blocked_short_id, blocked_id, blocked_display_name, created_at) VALUES
    ('796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'ZZZZZZZZ', NULL, NULL, '2026-06-17 12:00:00+00');

INSERT INTO link_groups (id, owner_id, name, "position") VALUES
    ('5e167976-c320-4bdf-9918-8477264f7c1b', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'Maya group', 0),
    ('01f5d825-8858-42a8-a3bb-5863c985fca7', 'f90be760-93d5-42a6-9af6-89e5962218bd', 'Jonas group', 0);

INSERT INTO links (id, owner_id, group_id, platform, handle, url, title, is_public, pinned, "position", tap_count, created_at, published_at) VALUES
    ('a8ec5342-4c4e-4bb2-8b6c-bec3b704b5e9', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', '5e167976-c320-4bdf-9918-8477264f7c1b', 'website', NULL, 'https://example.com/Maya-private', NULL, false, false, 1, 0, '2026-06-17 12:00:00+00', NULL),
    ('7acd2917-87c9-4f4b-a85f-77416d1cd0e5', 'f90be760-93d5-42a6-9af6-89e5962218bd', '01f5d825-8858-42a8-a3bb-5863c985fca7', 'website', NULL, 'https://example.com/Jonas-private', NULL, false, false, 1, 0, '2026-06-17 12:00:00+00', NULL),
    ('4443129f-46fb-495f-92da-d2c65b190d85', 'f90be760-93d5-42a6-9af6-89e5962218bd', '01f5d825-8858-42a8-a3bb-5863c985fca7', 'website', NULL, 'https://example.com/Jonas-public', NULL, true, false, 0, 1, '2026-06-17 12:00:00+00', '2026-06-17 12:00:00+00'),
    ('125a8b09-e382-4719-b957-74a899e4c414', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', '5e167976-c320-4bdf-9918-8477264f7c1b', 'website', NULL, 'https://example.com/Maya-public', NULL, true, false, 0, 1, '2026-06-17 12:00:00+00', '2026-06-17 12:00:00+00');

INSERT INTO bookmarks (id, owner_id, link_id, created_at) VALUES
    ('389b2aea-d915-461e-99b3-f43919090348', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', '4443129f-46fb-495f-92da-d2c65b190d85', '2026-06-17 12:00:00+00'),
    ('174eae3f-b10c-4dc5-bbac-3e2aca3b0f61', 'f90be760-93d5-42a6-9af6-89e5962218bd', '125a8b09-e382-4719-b957-74a899e4c414', '2026-06-17 12:00:00+00');

INSERT INTO contact_notifications (owner_id, contact_id, notified_at) VALUES
    ('796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'f90be760-93d5-42a6-9af6-89e5962218bd', '2026-06-17 12:00:00+00'),
    ('f90be760-93d5-42a6-9af6-89e5962218bd', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', '2026-06-17 12:00:00+00');

INSERT INTO contacts (owner_id, contact_id, source, created_at) VALUES
    ('796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'f90be760-93d5-42a6-9af6-89e5962218bd', 'scan', '2026-06-17 12:00:00+00'),
    ('f90be760-93d5-42a6-9af6-89e5962218bd', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'scan', '2026-06-17 12:00:00+00');

INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES
    ('5b214d49-acba-4e22-91de-3d7314924326', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', '2026-06-17 12:00:00+00', '2036-06-17 12:00:00+00'),
    ('00d8b86c-4848-48b8-892b-b9a01426f81b', 'f90be760-93d5-42a6-9af6-89e5962218bd', '2026-06-17 12:00:00+00', '2036-06-17 12:00:00+00');

INSERT INTO device_tokens (token, user_id, session_id) VALUES
    ('PFV8UQJA', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', '5b214d49-acba-4e22-91de-3d7314924326'),
    ('NZYV4JVR', 'f90be760-93d5-42a6-9af6-89e5962218bd', '00d8b86c-4848-48b8-892b-b9a01426f81b');

INSERT INTO link_taps (link_id, owner_id, viewer_id, tap_number, tap_date, tapped_at) VALUES
    ('4443129f-46fb-495f-92da-d2c65b190d85', 'f90be760-93d5-42a6-9af6-89e5962218bd', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 1, '2026-06-17', '2026-06-17 12:00:00+00'),
    ('125a8b09-e382-4719-b957-74a899e4c414', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'f90be760-93d5-42a6-9af6-89e5962218bd', 1, '2026-06-17', '2026-06-17 12:00:00+00');

INSERT INTO notification_prefs (user_id, connections, proposals, applications, weekly, weekly_summary_after) VALUES
    ('796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', true, true, true, true, '2026-06-17 12:00:00+00'),
    ('f90be760-93d5-42a6-9af6-89e5962218bd', true, true, true, true, '2026-06-17 12:00:00+00');

INSERT INTO outbox_messages (id, channel, kind, recipient_id, actor_id, record_id, payload, attempt_count, due_at) VALUES
    ('01a2f65e-db85-7322-9ce6-3c78648965a8', 'push', 'contact.added', 'f90be760-93d5-42a6-9af6-89e5962218bd', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', NULL, '{"event": {"type": "contact.added"}}', 0, '2026-06-17 12:00:00+00'),
    ('01a2f65e-db98-70ae-84a5-57b40077acca', 'push', 'application.new', 'f90be760-93d5-42a6-9af6-89e5962218bd', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', NULL, '{"event": {"type": "application.new", "applicationId": "86d819d3-426c-4bc8-952c-fa7588055a2f", "opportunityId": "b3c47f12-1208-489f-8b64-56f1eefc1ee1"}}', 0, '2026-06-17 12:00:00+00'),
    ('01a2f65e-dba2-7ee3-aca5-0b80c5ccbdbc', 'push', 'proposal.new', 'f90be760-93d5-42a6-9af6-89e5962218bd', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', NULL, '{"event": {"type": "proposal.new", "proposalId": "6c5b01e5-aaff-415b-9e25-138637ab7dcb"}}', 0, '2026-06-17 12:00:00+00'),
    ('01a2f65e-dbaf-7b12-b86b-3e48e040a841', 'push', 'contact.added', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'f90be760-93d5-42a6-9af6-89e5962218bd', NULL, '{"event": {"type": "contact.added"}}', 0, '2026-06-17 12:00:00+00'),
    ('01a2f65e-dbbb-7281-bb42-8f4feba65f0f', 'push', 'application.new', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'f90be760-93d5-42a6-9af6-89e5962218bd', NULL, '{"event": {"type": "application.new", "applicationId": "a6e5eddc-291c-4f77-b0db-81bd7ec825df", "opportunityId": "e9ae829d-f224-4240-9ced-2f4f51bde5af"}}', 0, '2026-06-17 12:00:00+00'),
    ('01a2f65e-dbc1-7a37-8289-5d8447622843', 'push', 'proposal.new', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'f90be760-93d5-42a6-9af6-89e5962218bd', NULL, '{"event": {"type": "proposal.new", "proposalId": "ccba6dbe-be3b-419f-a61b-b618e825e30e"}}', 0, '2026-06-17 12:00:00+00');

INSERT INTO places (id, owner_id, provider_place_id, name, address, lat, lng, created_at) VALUES
    ('04878e77-1671-4a1f-82b7-d93f0bc12404', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'geonames:2267057', 'Maya place', '', 0, 0, '2026-06-17 12:00:00+00'),
    ('7081ecae-e48b-4e25-9602-db3d3aef70a2', 'f90be760-93d5-42a6-9af6-89e5962218bd', 'geonames:2267057', 'Jonas place', '', 0, 0, '2026-06-17 12:00:00+00');

INSERT INTO profile_views (profile_id, viewer_id, view_date, viewed_at) VALUES
    ('f90be760-93d5-42a6-9af6-89e5962218bd', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', '2026-06-17', '2026-06-17 12:00:00+00'),
    ('796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'f90be760-93d5-42a6-9af6-89e5962218bd', '2026-06-17', '2026-06-17 12:00:00+00');

INSERT INTO proposals (id, sender_id, recipient_id, title, body, status, created_at) VALUES
    ('6c5b01e5-aaff-415b-9e25-138637ab7dcb', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'f90be760-93d5-42a6-9af6-89e5962218bd', 'Maya proposal', 'A paid two-day shoot.', 'pending', '2026-06-17 12:00:00+00'),
    ('ccba6dbe-be3b-419f-a61b-b618e825e30e', 'f90be760-93d5-42a6-9af6-89e5962218bd', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'Jonas proposal', 'A paid two-day shoot.', 'pending', '2026-06-17 12:00:00+00');

INSERT INTO reports (id, reporter_id, target_id, reason, note, status, created_at) VALUES
    ('18e203ce-4329-4770-b1f1-f97febdce075', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'f90be760-93d5-42a6-9af6-89e5962218bd', 'spam', 'Maya report', 'open', '2026-06-17 12:00:00+00'),
    ('8729ec38-9c75-4eee-b2b8-ea5cb3ed8b0c', 'f90be760-93d5-42a6-9af6-89e5962218bd', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', 'spam', 'Jonas report', 'open', '2026-06-17 12:00:00+00');

INSERT INTO store_transactions (id, user_id, expires_at) VALUES
    ('PFV8UQJA', '796fc795-0fdf-4ba9-87d3-cf41b1f33c7a', '2026-07-17 12:00:00+00'),
    ('NZYV4JVR', 'f90be760-93d5-42a6-9af6-89e5962218bd', '2026-07-17 12:00:00+00');

SELECT pg_catalog.setval('applications_sequence_number_seq', 2, true);
