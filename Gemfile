source 'https://rubygems.org'

ruby '>= 2.6.10'

# The excluded versions break React Native's pod installation.
gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'xcodeproj', '< 1.26.0'
gem 'concurrent-ruby', '< 1.3.4'
gem 'json', '< 3'

gem 'dotenv', '~> 2.8'

# CocoaPods needs these, and Ruby 3.4 and newer no longer load them by default.
gem 'bigdecimal'
gem 'logger'
gem 'benchmark'
gem 'mutex_m'
gem 'nkf'
